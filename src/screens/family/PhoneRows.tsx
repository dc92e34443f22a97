import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isChildProfile, isParent, maySetPin, type Member } from '../../../domain/family/member';
import { afterConfirming } from '../../components/confirm';
import { Row } from '../../components/Row';
import { useFamily } from '../../context/FamilyContext';
import { useToaster } from '../../context/ToastContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

/** How a member gets onto a phone: their PIN and, for a child profile, pairing. */
export function PhoneRows({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const { me } = useFamily();
  const { tell } = useToaster();
  const signOutPhones = useCommand('signOutPhones');
  const forMember = { memberId: member.id };
  const question = {
    title: t('family.signOutPhonesTitle', { name: member.displayName }),
    message: t('family.signOutPhonesText'),
    action: t('accounts.signOut'),
  };

  async function signOutEverywhere(): Promise<void> {
    await signOutPhones(forMember);
    tell(t('family.signedOutPhones'));
  }

  return (
    <>
      {maySetPin(me, member) && (
        <Row
          icon="pin"
          title={member.hasPin ? t('family.changePin') : t('family.setPin')}
          onPress={() => navigation.navigate('SetPin', forMember)}
        />
      )}
      {isParent(me) && isChildProfile(member) && (
        <>
          <Row
            icon="smartphone"
            title={t('family.pair')}
            onPress={() => navigation.navigate('PairingCode', forMember)}
          />
          <Row
            icon="phonelink-erase"
            title={t('family.signOutPhones')}
            onPress={afterConfirming(question, signOutEverywhere)}
          />
        </>
      )}
    </>
  );
}
