import type { Person } from '../../dev/stage/person';
import type { Stage } from '../../dev/stage/stage';
import { paths } from '../../domain/paths';
import { restoreFamily } from './format1';

type Family = Awaited<ReturnType<typeof restoreFamily>>;

/** The fixture's family, at the time of its capture, with the children's phones paired again. */
export async function format1Family(stage: Stage) {
  const family = await restoreFamily(stage);
  stage.setTime(family.capturedAt);
  const { jo, sam, mia } = family;
  return { ...family, sam: await jo.setUpPhoneFor(sam.id), mia: await jo.setUpPhoneFor(mia.id) };
}

/** `prepare` runs on format 1, for a case that the fixture does not hold. */
export async function upgradedFamily(stage: Stage, prepare?: (family: Family) => unknown) {
  const family = await format1Family(stage);
  await prepare?.(family);
  await stage.runJob('upgradeData');
  return family;
}

export function changeChore({ stage, householdId }: Person, choreId: string, fields: object) {
  return stage.database.firestore.doc(`${paths.chores(householdId)}/${choreId}`).update(fields);
}

export function changeOccurrence(person: Person, choreId: string, day: string, fields: object) {
  const { occurrenceId } = person.occurrence(choreId, day);
  return person.stage.database.firestore
    .doc(`${paths.occurrences(person.householdId)}/${occurrenceId}`)
    .update(fields);
}
