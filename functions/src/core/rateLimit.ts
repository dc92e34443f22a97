import isEqual from 'fast-deep-equal';
import type { Path } from '../../../domain/paths';
import { Refusal, type Reason } from '../../../domain/refusal';
import { after, minutesUntil } from '../../../domain/time/durations';
import type { TransactionScope } from './scope';
import { digestOf } from './secrets';

interface Attempts {
  id: string;
  times: Date[];
  deleteAt: Date;
}

const attemptsPath: Path<Attempts> = 'attempts';

export interface RateLimit {
  /** Whose attempts are counted. */
  who: string;
  limit: number;
  per: number;
  reason: Reason;
}

function idOf({ reason, who }: RateLimit): string {
  return digestOf(`${reason} ${who}`);
}

/** Refuses if any of the limits has been reached. Otherwise `count` adds an attempt to each. */
export async function checkRateLimits(
  { transaction, now }: TransactionScope,
  ...rateLimits: RateLimit[]
): Promise<{ count(): void }> {
  const counted: Attempts[] = [];
  for (const rateLimit of rateLimits) {
    const { limit, per, reason } = rateLimit;
    const id = idOf(rateLimit);
    const recent = ((await transaction.get(attemptsPath, id))?.times ?? []).filter(
      (time) => after(time, per) > now,
    );
    const [oldest = now] = recent;
    if (recent.length >= limit)
      throw new Refusal(reason, { limit, minutes: minutesUntil(after(oldest, per), now) });
    counted.push({ id, times: [...recent, now], deleteAt: after(now, per) });
  }
  return { count: () => counted.forEach((attempts) => transaction.set(attemptsPath, attempts)) };
}

/** Takes back an attempt that this run counted, and that failed through no fault of its maker's. */
export async function uncount(
  { transaction, now }: TransactionScope,
  rateLimits: RateLimit[],
): Promise<void> {
  for (const { id, times } of await transaction.getAll(attemptsPath, rateLimits.map(idOf))) {
    const own = times.findIndex((time) => isEqual(time, now));
    transaction.update(attemptsPath, id, { times: times.filter((_time, index) => index !== own) });
  }
}
