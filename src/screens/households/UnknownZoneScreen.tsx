import type { ReactNode } from 'react';
import { isChildProfile, isParent } from '../../../domain/family/member';
import { Button } from '../../components/Button';
import { useAccount } from '../../context/AccountContext';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { UnknownZone } from './UnknownZone';

export function UnknownZoneScreen({ navigation }: ScreenProps<'UnknownZone'>): ReactNode {
  const { me, household } = useFamily();
  const { handedOverBy } = useAccount();
  return (
    <UnknownZone household={household}>
      {isParent(me) && (
        <Button
          icon="public"
          label={t('family.changeZone')}
          onPress={() => navigation.navigate('HouseholdSettings')}
        />
      )}
      {!isChildProfile(me) && (
        <Button
          look="secondary"
          icon="home"
          label={t('family.households')}
          onPress={() => navigation.navigate('Households')}
        />
      )}
      {handedOverBy !== null && (
        <Button
          look="secondary"
          icon="switch-account"
          label={t('family.switchProfile')}
          onPress={() => navigation.navigate('SwitchProfile')}
        />
      )}
    </UnknownZone>
  );
}
