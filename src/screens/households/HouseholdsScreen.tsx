import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { useMembership } from '../../context/MembershipContext';
import { useWaitingInvite } from '../../hooks/account/useWaitingInvite';
import { useHousehold } from '../../hooks/family/useHouseholds';
import { t } from '../../i18n/translate';
import { SignOutButton } from '../accounts/SignOutButton';
import type { ScreenProps } from '../routes';
import { useOpenHousehold } from './useOpenHousehold';

function HouseholdRow({ householdId }: { householdId: string }): ReactNode {
  const isOpen = useMembership().householdId === householdId;
  const { data } = useHousehold(householdId);
  const openHousehold = useOpenHousehold();
  return (
    <Row
      icon="home"
      title={data?.name ?? t('common.loading')}
      detail={isOpen ? t('family.openNow') : undefined}
      onPress={() => openHousehold(householdId)}
    />
  );
}

export function HouseholdsScreen({ navigation }: ScreenProps<'Households'>): ReactNode {
  const { householdIds } = useMembership();
  const hasNone = householdIds.length === 0;
  useWaitingInvite();

  return (
    <Screen title={t('family.households')}>
      <Scroll>
        {hasNone && (
          <EmptyState
            icon="cottage"
            title={t('family.noHouseholdTitle')}
            text={t('family.noHouseholdText')}
          />
        )}
        {householdIds.map((id) => (
          <HouseholdRow key={id} householdId={id} />
        ))}
        <Button
          icon="add-home"
          label={t('family.create')}
          onPress={() => navigation.navigate('CreateHousehold')}
        />
        <Button
          look="secondary"
          icon="vpn-key"
          label={t('family.joinWithCode')}
          onPress={() => navigation.navigate('JoinHousehold')}
        />
        {hasNone && (
          <View className="mt-auto gap-1 pt-6">
            <SignOutButton />
            <Button
              look="quiet"
              label={t('accounts.deleteTitle')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </View>
        )}
      </Scroll>
    </Screen>
  );
}
