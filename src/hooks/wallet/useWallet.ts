import { sortBy } from '../../../domain/collections';
import type { Allowance } from '../../../domain/wallet/allowance';
import { notBelowZero, type Amount, type Unit } from '../../../domain/wallet/amount';
import { partsOf, type Reward, type SpendRequest } from '../../../domain/wallet/spending';
import {
  emptyWallet,
  shownUnits,
  type LedgerEntry,
  type Wallet,
} from '../../../domain/wallet/wallet';
import { useFamily } from '../../context/FamilyContext';
import { useLive, type Live } from '../../context/useLive';
import {
  allowanceSource,
  lastAllowancePaymentSource,
  ledgerQuery,
  rewardsSource,
  waitingRequestsSource,
  walletSource,
} from '../../data/resources/wallet';
import { usePages, type Pages } from '../sync/usePages';

interface LiveWallet extends Live<Wallet> {
  /** Each balance worth showing, as text. None until the wallet has loaded. */
  balances: string[];
}

/** With no member it reads nothing. */
export function useWallet(memberId: string | null): LiveWallet {
  const { household, amountText } = useFamily();
  const live = useLive(memberId === null ? null : walletSource(household.id, memberId));
  if (memberId === null || live.data === undefined)
    return { ...live, data: undefined, balances: [] };
  const wallet = { ...emptyWallet(memberId), ...live.data };
  const balances = shownUnits(wallet, household.rewardMode).map((unit) =>
    amountText(wallet[unit], unit),
  );
  return { ...live, data: wallet, balances };
}

/** Everyone's for a parent, and a child's own. */
export function useWaitingRequests(): SpendRequest[] {
  const { data = [] } = useLive(waitingRequestsSource(useFamily().me));
  return sortBy(data, ({ createdAt }) => createdAt);
}

/** Nothing is free until the wallet has loaded. */
export function useFree(memberId: string, unit: Unit): Amount {
  const { data: wallet = emptyWallet(memberId) } = useWallet(memberId);
  return notBelowZero(partsOf(wallet, useWaitingRequests(), unit).free, unit);
}

export function useLedger(memberId: string): Pages<LedgerEntry> {
  return usePages(ledgerQuery(useFamily().household.id, memberId));
}

export function useAllowance(memberId: string): Live<Allowance | null> {
  return useLive(allowanceSource(useFamily().household.id, memberId));
}

export function useLastAllowancePayment(memberId: string): LedgerEntry | undefined {
  return useLive(lastAllowancePaymentSource(useFamily().household.id, memberId)).data?.[0];
}

export function useRewards(): Live<Reward[]> {
  return useLive(rewardsSource(useFamily().household.id));
}
