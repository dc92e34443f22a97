import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { sortBy } from '../../domain/collections';
import { isPremium, type Household } from '../../domain/family/household';
import { isParent, type Member } from '../../domain/family/member';
import type { Day } from '../../domain/time/days';
import { dayAt, isTimeZone } from '../../domain/time/zones';
import type { Amount, Unit } from '../../domain/wallet/amount';
import { formatAmount, formatInstant } from '../i18n/format';
import { t } from '../i18n/translate';
import { useNow } from './ClockContext';
import { useRequired } from './useRequired';

export interface LoadedHome {
  household: Household;
  /** Former members too. A board knows only those who are on it. */
  everyone: Member[];
}

/** The household that the app shows, whoever is looking. */
export interface Home extends LoadedHome {
  /** The active members, children first. */
  members: Member[];
  /** In the household's time zone. */
  today: Day;
  hasPremium: boolean;
  memberOf(memberId: string | null): Member | undefined;
  nameOf(memberId: string | null): string;
  amountText(amount: Amount, unit: Unit): string;
  instantText(instant: Date): string;
}

const HomeContext = createContext<Home | null>(null);

export function HomeProvider({
  household,
  everyone,
  children,
}: PropsWithChildren<LoadedHome>): ReactNode {
  const now = useNow();
  // With a zone that this phone lacks, no day is shown, but a parent must get to change the zone.
  const today = dayAt(now, isTimeZone(household.timeZone) ? household.timeZone : 'UTC');
  const hasPremium = isPremium(household, now);

  const home = useMemo((): Home => {
    const inOrder = sortBy(
      everyone,
      (member) => Number(isParent(member)),
      ({ joinedAt }) => joinedAt,
    );
    const memberOf = (memberId: string | null): Member | undefined =>
      everyone.find(({ id }) => id === memberId);
    return {
      household,
      everyone: inOrder,
      members: inOrder.filter(({ active }) => active),
      today,
      hasPremium,
      memberOf,
      nameOf: (memberId) => memberOf(memberId)?.displayName ?? t('family.formerMember'),
      amountText: (amount, unit) => formatAmount(amount, unit, household.currency),
      instantText: (instant) => formatInstant(instant, household.timeZone, today),
    };
  }, [household, everyone, today, hasPremium]);

  return <HomeContext value={home}>{children}</HomeContext>;
}

export function useHome(): Home {
  return useRequired(HomeContext);
}
