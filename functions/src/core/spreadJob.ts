import { setTimeout as sleep } from 'node:timers/promises';
import type { Query } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { SECOND } from '../../../domain/time/durations';
import { PAGE_SIZE, pagesOf } from '../database/pages';
import { followUpsPath, queueFollowUp, type FollowUp } from './followUps';
import { forEachGroup } from './forEachDue';
import { transact, transactIn, type HouseholdScope, type Run } from './scope';

/** Enough to keep ten instances busy, and too few for a tick's push to queue behind them. */
const SHARES_AT_ONCE = 50;

/** A document that was due when the job looked. Whoever gets it has to look again. */
interface Due {
  householdId: string;
  id: string;
}

interface JobParts {
  /** Stored, like any follow-up's. */
  name: string;
  findDue(run: Run): Query<{ id: string; householdId?: string }>[];
  work(run: Run, share: Due[]): Promise<void>;
}

export interface SpreadJob {
  start: (run: Run) => Promise<void>;
  followUp: FollowUp<Due[]>;
}

async function countUnfinished({ database }: Run, name: string): Promise<number> {
  return (await database.where(followUpsPath, { name }).count().get()).data().count;
}

/**
 * A job that queues each full page of what is due as a share, so that Cloud Functions spreads the
 * work over instances. It does the rest itself, and a small run needs no trigger at all.
 */
export function spreadJob({ name, findDue, work }: JobParts): SpreadJob {
  const followUp: FollowUp<Due[]> = {
    name,
    // What failed is still due, so the next run is its second try.
    finish: (run, share) =>
      work(run, share).catch((error: unknown) => logger.error(`A share of ${name} failed`, error)),
  };

  async function start(run: Run): Promise<void> {
    const found: Due[] = [];
    for (const query of findDue(run)) {
      for await (const page of pagesOf(query)) {
        for (const { id, householdId = id } of page.map((snapshot) => snapshot.data()))
          found.push({ householdId, id });
        if (found.length < PAGE_SIZE) continue;
        while ((await countUnfinished(run, name)) >= SHARES_AT_ONCE) await sleep(SECOND);
        const share = found.splice(0);
        await transact(run, async (scope) => queueFollowUp(scope, followUp, share));
      }
    }
    await work(run, found);
  }

  return { start, followUp };
}

export function forEachHousehold(
  share: Due[],
  work: (householdId: string, ids: string[]) => Promise<void>,
): Promise<void> {
  return forEachGroup(
    [share],
    ({ householdId }) => householdId,
    (householdId, due) =>
      work(
        householdId,
        due.map(({ id }) => id),
      ),
  );
}

/** Households go side by side, and one household's documents in turn, so as not to share locks. */
export function eachInATransaction(
  work: (scope: HouseholdScope, id: string) => Promise<unknown>,
): JobParts['work'] {
  return (run, share) =>
    forEachHousehold(share, async (householdId, ids) => {
      for (const id of ids) await transactIn(run, householdId, (scope) => work(scope, id));
    });
}
