import { randomUUID } from 'node:crypto';
import type { Path } from '../../../domain/paths';
import { after, MINUTE } from '../../../domain/time/durations';
import type { Run, TransactionScope } from './scope';

/** Longer than a request can last, so the job takes only what was cut off. */
const RETRY_AFTER = 2 * MINUTE;

/** The rest of a change that is too large for one transaction. It must be safe to run twice. */
export interface FollowUp<Input> {
  /** Stored, so it has to stay the same from one release to the next. */
  name: string;
  finish(run: Run, input: Input): Promise<void>;
}

export interface FollowUpRecord {
  id: string;
  name: string;
  input: unknown;
  retryAt: Date;
}

export const followUpsPath: Path<FollowUpRecord> = 'followUps';

export async function finishFollowUp(
  run: Run,
  followUp: FollowUp<unknown>,
  record: FollowUpRecord,
): Promise<void> {
  await followUp.finish(run, record.input);
  await run.database.collection(followUpsPath).doc(record.id).delete();
}

/** Records the work along with the change, and starts on it once that has committed. */
export function startFollowUp<Input>(
  scope: TransactionScope,
  followUp: FollowUp<Input>,
  input: Input,
): void {
  const record = {
    id: randomUUID(),
    name: followUp.name,
    input,
    retryAt: after(scope.now, RETRY_AFTER),
  };
  scope.transaction.set(followUpsPath, record);
  scope.transaction.afterCommit(() => finishFollowUp(scope, followUp, record));
}

/** Clears out what lay below a deleted document, unless its id has been used again since. */
export const contentsRemoval: FollowUp<{ path: string; id: string }> = {
  name: 'contentsRemoval',
  async finish({ database }, { path, id }) {
    if (!(await database.get(path, id))) await database.deleteBelow(path, id);
  },
};

export function deleteWithContents(scope: TransactionScope, path: string, id: string): void {
  scope.transaction.delete(path, id);
  startFollowUp(scope, contentsRemoval, { path, id });
}
