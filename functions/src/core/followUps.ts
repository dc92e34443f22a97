import { randomUUID } from 'node:crypto';
import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Path } from '../../../domain/paths';
import { after, MINUTE } from '../../../domain/time/durations';
import { converter, isUncontested } from '../database/documents';
import type { Run, Server, TransactionScope } from './scope';

const LONGEST_PAUSE = 16 * MINUTE;

/** Work that follows a commit. One that is cut off is run again, so that has to be safe. */
export interface FollowUp<Input> {
  /** Stored, so it has to stay the same from one release to the next. */
  name: string;
  /** If a part is left for the next try, gives the input for that. */
  finish(run: Run, input: Input): Promise<Input | void>;
  /** For work that goes stale, and is then dropped. */
  expiryOf?(input: Input, now: Date): Expiry;
}

interface Expiry {
  deleteAt: Date;
  /** An erasure in this household drops it sooner. */
  householdId?: string;
}

/** Version 1.0.0 stored none of the optional fields. */
export interface FollowUpRecord extends Partial<Expiry> {
  id: string;
  name: string;
  input: unknown;
  /** When the job queues it again, if it is still here. */
  retryAt: Date;
  /** How many have begun. */
  tries?: number;
  /** Whether it waits for the trigger. */
  isQueued?: boolean;
}

export const followUpsPath: Path<FollowUpRecord> = 'followUps';

/** After a first try at 18:00, the next come at 18:02, 18:06, 18:14, 18:30 and 18:46. */
function begun(tries: number, now: Date): Pick<FollowUpRecord, 'isQueued' | 'retryAt' | 'tries'> {
  const pause = Math.min(2 ** tries * MINUTE, LONGEST_PAUSE);
  return { isQueued: false, tries, retryAt: after(now, pause) };
}

function newRecord<Input>({ now }: Run, followUp: FollowUp<Input>, input: Input): FollowUpRecord {
  const expiry = followUp.expiryOf?.(input, now);
  return { id: randomUUID(), name: followUp.name, input, ...begun(1, now), ...expiry };
}

async function finishRecorded(
  run: Run,
  followUp: FollowUp<unknown>,
  input: unknown,
  record: DocumentReference,
): Promise<void> {
  const rest = await followUp.finish(run, input);
  await (rest === undefined ? record.delete() : record.update({ input: rest }));
}

/**
 * Records the work along with the change, and has the reply wait for it. This is for work without
 * which someone would see what they should not, or be reminded of what is no longer theirs.
 */
export function startFollowUp<Input>(
  scope: TransactionScope,
  followUp: FollowUp<Input>,
  input: Input,
): void {
  const record = newRecord(scope, followUp, input);
  const reference = scope.database.collection(followUpsPath).doc(record.id);
  scope.transaction.set(followUpsPath, record);
  scope.transaction.beforeReply(() => finishRecorded(scope, followUp, input, reference));
}

/** Records the work along with the change, and leaves it to the trigger. */
export function queueFollowUp<Input>(
  scope: TransactionScope,
  followUp: FollowUp<Input>,
  input: NoInfer<Input>,
): void {
  scope.handToTrigger(scope, { ...newRecord(scope, followUp, input), isQueued: true, tries: 0 });
}

/** Records work whose first try needed no record, and has failed. */
export async function retryLater<Input>(
  run: Run,
  followUp: FollowUp<Input>,
  input: Input,
): Promise<void> {
  const record = newRecord(run, followUp, input);
  await run.database.collection(followUpsPath).doc(record.id).set(record);
}

/** Under a new id, as only a new document fires the trigger. */
export function queueAgain(scope: TransactionScope, record: FollowUpRecord): void {
  const { retryAt } = begun(1, scope.now);
  scope.transaction.delete(followUpsPath, record.id);
  scope.handToTrigger(scope, { ...record, id: randomUUID(), isQueued: true, retryAt });
}

export const storeForTrigger: Server['handToTrigger'] = ({ transaction }, record) =>
  transaction.set(followUpsPath, record);

/** Of two triggers for one record, only the one that is first to change it goes on. */
export async function finishQueued(
  run: Run,
  created: QueryDocumentSnapshot,
  followUps: FollowUp<unknown>[],
): Promise<void> {
  const { ref, updateTime: lastUpdateTime } = created;
  const record = converter<FollowUpRecord>().fromFirestore(created);
  const { name, input, isQueued, deleteAt, tries = 1 } = record;
  if (!isQueued) return;
  if (deleteAt && deleteAt <= run.now) return void (await ref.delete());
  if (!(await isUncontested(ref.update(begun(tries + 1, run.now), { lastUpdateTime })))) return;

  const followUp = followUps.find((one) => one.name === name);
  if (!followUp) throw new Error(`Unknown follow-up: ${name}`);
  await finishRecorded(run, followUp, input, ref);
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
