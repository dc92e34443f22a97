import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { sortBy } from '../../../domain/collections';
import type { Device } from '../../../domain/devices/device';
import type { Member } from '../../../domain/family/member';
import { Button } from '../../components/Button';
import { afterConfirming } from '../../components/confirm';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useDevices } from '../../hooks/family/useDevices';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

function DeviceRow({ device, member }: { device: Device; member: Member }): ReactNode {
  const { nameOf, instantText } = useFamily();
  const signOutDevice = useCommand('signOutDevice');
  const names = { name: member.displayName, parent: nameOf(device.setUpBy) };
  const title = t(`family.deviceKinds.${device.kind}`, names);
  const question = {
    title: t('family.signOutDeviceTitle'),
    message: t('family.signOutDeviceText', names),
    action: t('accounts.signOut'),
  };

  return (
    <Row
      icon={device.kind === 'paired' ? 'smartphone' : 'switch-account'}
      title={title}
      detail={t('family.setUpBy', { ...names, time: instantText(device.setUpAt) })}
    >
      <Button
        look="danger"
        label={t('accounts.signOut')}
        spokenLabel={t('family.signOutNamed', { title })}
        onPress={afterConfirming(question, () => signOutDevice({ deviceId: device.id }))}
        className="mt-1 self-start"
      />
    </Row>
  );
}

/** For a parent: where a child profile is signed in, and the way to add a phone. */
export function DeviceList({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const devices = useDevices(member.id);

  return (
    <>
      <SectionLabel text={t('family.phones')} />
      {!devices.data && <Pending live={devices} />}
      {devices.data?.length === 0 && <Hint className="px-1">{t('family.noPhones')}</Hint>}
      {sortBy(devices.data ?? [], ({ setUpAt }) => setUpAt).map((device) => (
        <DeviceRow key={device.id} device={device} member={member} />
      ))}
      <Button
        look="secondary"
        icon="add"
        label={t('family.pair')}
        onPress={() => navigation.navigate('PairingCode', { memberId: member.id })}
      />
    </>
  );
}
