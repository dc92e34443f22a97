import type { Stage } from '../../dev/stage/stage';
import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { platforms } from '../../domain/reminders/notification';
import { householdOf, memberOf, occurrenceOf } from './stored';

/**
 * Households of one, each with a chore and its reminder due at 18:00. Every other one has an iPhone.
 * They are copies of one that went through the server, as making each would take too long.
 */
export async function crowdDueAtSix(stage: Stage, size: number) {
  const jo = await stage.createHome();
  const choreId = await jo.saveChore([jo], { repeat: 'monthly', reminderOffsetsMin: [0] });
  const [household, member, occurrence] = await Promise.all([
    householdOf(jo),
    memberOf(jo),
    occurrenceOf(jo, choreId),
  ]);
  await jo.send('deleteChore', { choreId });

  const { firestore } = stage.database;
  const batch = firestore.batch();
  const store = (path: string, document: { id: string; [field: string]: unknown }) =>
    batch.set(firestore.doc(`${path}/${document.id}`), document);
  for (const index of range(size)) {
    const householdId = `home-${index}`;
    const platform = platforms[index % platforms.length];
    store(paths.households, { ...household, id: householdId });
    store(paths.members(householdId), { ...member, householdId });
    store(paths.occurrences(householdId), { ...occurrence, householdId });
    store(paths.deviceTokens(householdId), {
      id: 'phone',
      memberId: jo.id,
      platform,
      token: householdId,
    });
  }
  await batch.commit();
}
