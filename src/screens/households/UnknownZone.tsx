import type { PropsWithChildren, ReactNode } from 'react';
import type { Household } from '../../../domain/family/household';
import { BlockedState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { t } from '../../i18n/translate';
import { SignOutButton } from '../accounts/SignOutButton';
import { timeZoneLabel } from './HouseholdFields';

/** For a household whose zone is newer than this device's system. Its children are the ways on. */
export function UnknownZone({
  household,
  children,
}: PropsWithChildren<{ household: Household }>): ReactNode {
  return (
    <Screen title={household.name}>
      <Scroll>
        <BlockedState
          icon="public"
          title={t('family.unknownZoneTitle')}
          text={t('family.unknownZoneText', { zone: timeZoneLabel(household.timeZone) })}
        />
        {children}
        <SignOutButton />
      </Scroll>
    </Screen>
  );
}
