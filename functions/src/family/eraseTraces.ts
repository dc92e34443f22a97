import type { Chore } from '../../../domain/chores/chore';
import { shownStatuses } from '../../../domain/chores/occurrence';
import { without } from '../../../domain/collections';
import type { Member } from '../../../domain/family/member';
import { paths, type Identified, type Path } from '../../../domain/paths';
import { stampedForFeeds } from '../calendar/feedChore';
import { eraseFeedCopies } from '../calendar/feedCopies';
import { forEachDue } from '../core/forEachDue';
import { transactOnEach } from '../core/instalments';
import { receiptsPath } from '../core/receipts';
import { transactIn, type Run } from '../core/scope';
import { digestOf } from '../core/secrets';
import { pagesOf } from '../database/pages';
import { takeOffEvent } from '../events/storeEvent';

/** A chore that is left to nobody goes. If it is in someone else's history, only its notes do. */
async function deleteChoreIfTheirs(
  run: Run,
  { id: choreId, householdId, assigneeIds }: Chore,
  memberId: string,
): Promise<void> {
  if (without(assigneeIds, memberId).length > 0) return;
  const occurrences = run.database.where(paths.occurrences(householdId), { choreId });
  const othersWork = await occurrences.where('status', 'in', shownStatuses).limit(1).get();
  const chore = run.database.collection(paths.chores(householdId)).doc(choreId);
  if (othersWork.empty) {
    await run.database.deleteAll(occurrences);
    await chore.delete();
  } else {
    await chore.update({ notes: null });
  }
}

function eraseFromPastEvents(run: Run, householdId: string, memberId: string): Promise<void> {
  const path = paths.events(householdId);
  return forEachDue(
    run.database.collection(path).where('memberIds', 'array-contains', memberId),
    ({ id }) =>
      transactIn(run, householdId, async (scope) => {
        const event = await scope.transaction.get(path, id);
        if (event) takeOffEvent(scope, event, memberId);
      }),
  );
}

function withReplaced(value: unknown, oldId: string, newId: string): unknown {
  if (typeof value === 'string') return value.replaceAll(oldId, newId);
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  if (Array.isArray(value)) return value.map((item) => withReplaced(item, oldId, newId));
  return Object.fromEntries(
    Object.entries(value).map(([field, inner]) => [field, withReplaced(inner, oldId, newId)]),
  );
}

async function replaceIdIn<Document extends Identified>(
  run: Run,
  { id: oldId, householdId }: Member,
  path: Path<Document>,
  newId: string,
  finish = (document: Document): Document => document,
): Promise<void> {
  for await (const page of pagesOf(run.database.collection(path))) {
    const ids = page
      .filter((snapshot) => JSON.stringify(snapshot.data()).includes(oldId))
      .map(({ id }) => id);
    await transactOnEach(run, householdId, path, ids, ({ transaction }, document) => {
      // The id of an occurrence that they gave away holds theirs.
      if (document.id.includes(oldId)) transaction.delete(path, document.id);
      transaction.set(path, finish(withReplaced(document, oldId, newId) as Document));
    });
  }
}

/** Run once a member's own documents are gone. Other people's keep their shape, and name nobody. */
export async function eraseTraces(run: Run, member: Member): Promise<void> {
  const { id: memberId, householdId } = member;
  await forEachDue(run.database.collection(paths.chores(householdId)), (chore) =>
    deleteChoreIfTheirs(run, chore, memberId),
  );
  await eraseFromPastEvents(run, householdId, memberId);
  // The same on a second try, so that a ledger entry still leads to its occurrence.
  const nobodysId = digestOf(`erased ${householdId} ${memberId}`).slice(0, 32);
  for (const path of [paths.chores, paths.events, paths.ledger, receiptsPath]) {
    await replaceIdIn<Identified>(run, member, path(householdId), nobodysId);
  }
  await replaceIdIn(run, member, paths.occurrences(householdId), nobodysId, (occurrence) =>
    stampedForFeeds(occurrence, run.now),
  );
  await eraseFeedCopies(run, householdId);
}
