import type { Path } from '../../../domain/paths';
import { Refusal, type Reason } from '../../../domain/refusal';
import { after, HOUR, minutesUntil } from '../../../domain/time/durations';
import type { TransactionScope } from './scope';
import { digestOf } from './secrets';

interface Attempts {
  id: string;
  times: Date[];
  deleteAt: Date;
}

const attemptsPath: Path<Attempts> = 'attempts';

/** Refuses whoever has reached the limit within the past hour. Otherwise `count` adds one. */
export async function checkHourlyLimit(
  { transaction, now }: TransactionScope,
  who: string,
  limit: number,
  reason: Reason,
): Promise<{ count(): void }> {
  const id = digestOf(`${reason} ${who}`);
  const attempts = await transaction.get(attemptsPath, id);
  const recent = (attempts?.times ?? []).filter((time) => after(time, HOUR) > now);
  const [oldest = now] = recent;
  if (recent.length >= limit)
    throw new Refusal(reason, { limit, minutes: minutesUntil(after(oldest, HOUR), now) });
  return {
    count: () =>
      transaction.set(attemptsPath, { id, times: [...recent, now], deleteAt: after(now, HOUR) }),
  };
}
