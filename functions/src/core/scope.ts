import type { Auth } from 'firebase-admin/auth';
import type { Claims } from '../../../domain/devices/signIn';
import type { Household } from '../../../domain/family/household';
import type { Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import type { Day } from '../../../domain/time/days';
import { dayAt } from '../../../domain/time/zones';
import type { Database } from '../database/database';
import type { Transaction } from '../database/transaction';
import type { Gateways } from '../gateways/gateways';
import type { FollowUpRecord } from './followUps';

export interface Server {
  database: Database;
  auth: Auth;
  gateways: Gateways;
  /** Sees to it that a queued follow-up runs, if the transaction commits. */
  handToTrigger: (scope: TransactionScope, record: FollowUpRecord) => void;
}

/** One request, or one run of a job. Nothing below the entry points reads the clock. */
export interface Run extends Server {
  now: Date;
}

export interface TransactionScope extends Run {
  transaction: Transaction;
}

export interface HouseholdScope extends TransactionScope {
  household: Household;
}

export interface CommandScope extends HouseholdScope {
  caller: Member;
}

/** Who the request's token says is calling. */
export interface SignIn extends Claims {
  uid: string;
}

export function transact<Result>(
  run: Run,
  work: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  return run.database.transact((transaction) => work({ ...run, transaction }));
}

/** Does nothing if the household has been deleted meanwhile. */
export function transactIn<Result = void>(
  run: Run,
  householdId: string,
  work: (scope: HouseholdScope) => Promise<Result>,
): Promise<Result | undefined> {
  return transact(run, async (scope) => {
    const household = await scope.transaction.get(paths.households, householdId);
    return household ? work({ ...scope, household }) : undefined;
  });
}

export function todayIn({ household, now }: Pick<HouseholdScope, 'household' | 'now'>): Day {
  return dayAt(now, household.timeZone);
}
