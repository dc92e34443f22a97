import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { sortBy } from '../../../domain/collections';
import type { Device } from '../../../domain/devices/device';
import type { Member } from '../../../domain/family/member';
import { Button } from '../../components/Button';
import { Pending } from '../../components/Pending';
import { SectionLabel } from '../../components/SectionLabel';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useDevices } from '../../hooks/family/useDevices';
import { t } from '../../i18n/translate';
import { DeviceRow } from './DeviceRow';

function PhoneRow({ device, member }: { device: Device; member: Member }): ReactNode {
  const { nameOf } = useFamily();
  const names = { name: member.displayName, parent: nameOf(device.setUpBy) };
  return (
    <DeviceRow
      device={device}
      icon={device.kind === 'paired' ? 'smartphone' : 'switch-account'}
      title={t(`family.deviceKinds.${device.kind}`, names)}
      signOutQuestion={{
        title: t('family.signOutDeviceTitle'),
        message: t('family.signOutDeviceText', names),
      }}
    />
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
        <PhoneRow key={device.id} device={device} member={member} />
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
