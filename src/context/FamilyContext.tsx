import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { sortBy } from '../../domain/collections';
import { isPremium, type Household } from '../../domain/family/household';
import { isParent, type Member } from '../../domain/family/member';
import type { Day } from '../../domain/time/days';
import { dayAt } from '../../domain/time/zones';
import type { Amount, Unit } from '../../domain/wallet/amount';
import { formatAmount, formatInstant } from '../i18n/format';
import { t } from '../i18n/translate';
import { useNow } from './ClockContext';
import { useRequired } from './useRequired';

interface Loaded {
  household: Household;
  me: Member;
  /** Former members too. */
  everyone: Member[];
}

/** The household that the app shows, as the signed-in member sees it. */
export interface Family extends Loaded {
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

const FamilyContext = createContext<Family | null>(null);

export function FamilyProvider({
  household,
  me,
  everyone,
  children,
}: PropsWithChildren<Loaded>): ReactNode {
  const now = useNow();
  const today = dayAt(now, household.timeZone);
  const hasPremium = isPremium(household, now);

  const family = useMemo((): Family => {
    const inOrder = sortBy(
      everyone,
      (member) => Number(isParent(member)),
      ({ joinedAt }) => joinedAt,
    );
    const memberOf = (memberId: string | null): Member | undefined =>
      everyone.find(({ id }) => id === memberId);
    return {
      household,
      me,
      everyone: inOrder,
      members: inOrder.filter(({ active }) => active),
      today,
      hasPremium,
      memberOf,
      nameOf: (memberId) => memberOf(memberId)?.displayName ?? t('family.formerMember'),
      amountText: (amount, unit) => formatAmount(amount, unit, household.currency),
      instantText: (instant) => formatInstant(instant, household.timeZone, today),
    };
  }, [household, me, everyone, today, hasPremium]);

  return <FamilyContext value={family}>{children}</FamilyContext>;
}

export function useFamily(): Family {
  return useRequired(FamilyContext);
}
