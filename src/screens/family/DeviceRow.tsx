import type { ReactNode } from 'react';
import type { Device } from '../../../domain/devices/device';
import { Button } from '../../components/Button';
import { afterConfirming, type Question } from '../../components/confirm';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

interface Props {
  device: Device;
  icon: IconName;
  title: string;
  signOutQuestion: Pick<Question, 'title' | 'message'>;
}

/** A child's phone or a board: who set it up, and the way to sign it out. */
export function DeviceRow({ device, icon, title, signOutQuestion }: Props): ReactNode {
  const { nameOf, instantText } = useFamily();
  const signOutDevice = useCommand('signOutDevice');
  const { id: deviceId, setUpBy, setUpAt } = device;
  const question = { ...signOutQuestion, action: t('accounts.signOut') };
  return (
    <Row
      icon={icon}
      title={title}
      detail={t('family.setUpBy', { parent: nameOf(setUpBy), time: instantText(setUpAt) })}
    >
      <Button
        look="danger"
        label={t('accounts.signOut')}
        spokenLabel={t('family.signOutNamed', { title })}
        onPress={afterConfirming(question, () => signOutDevice({ deviceId }))}
        className="mt-1 self-start"
      />
    </Row>
  );
}
