import { FieldPath } from 'firebase-admin/firestore';
import { FORMAT } from '../../../domain/format';
import { paths, type Path } from '../../../domain/paths';
import { forEachDue } from '../core/forEachDue';
import type { Run } from '../core/scope';
import { upgradeHousehold } from './upgradeHousehold';

/** How far a run has come, for the next one if it runs out of time. */
const bookmarksPath: Path<{ id: string; lastHouseholdId: string }> = 'upgrades';
const BOOKMARK_ID = `format-${FORMAT}`;

/** Format 1 has no `format` field, and Firestore cannot ask for the documents that lack one. */
async function isAnyLeft({ database }: Run): Promise<boolean> {
  const [all, upgraded] = await Promise.all([
    database.collection(paths.households).count().get(),
    database.where(paths.households, { format: FORMAT }).count().get(),
  ]);
  return upgraded.data().count < all.data().count;
}

/** Brings every household to the present format. */
export async function upgradeData(run: Run): Promise<void> {
  if (!(await isAnyLeft(run))) return;
  const bookmark = run.database.collection(bookmarksPath).doc(BOOKMARK_ID);
  const lastId = (await bookmark.get()).data()?.lastHouseholdId;
  const households = run.database.collection(paths.households).orderBy(FieldPath.documentId());

  try {
    await forEachDue(
      lastId ? households.startAfter(lastId) : households,
      async ({ id, format }) => {
        if (format !== FORMAT) await upgradeHousehold(run, id);
      },
      (lastHouseholdId) => bookmark.set({ id: BOOKMARK_ID, lastHouseholdId }),
    );
  } finally {
    // The next run starts from the top, and finds any that failed.
    await bookmark.delete();
  }
}
