import type { Person } from '../../dev/stage/person';
import type { Stage } from '../../dev/stage/stage';
import { omit } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { copiedScene } from './copiedScene';
import { CAPTURED_AT, restoreFamily } from './format1';

type Family = Awaited<ReturnType<typeof restoreFamily>>;

/** The fixture's family, at the time of its capture, with the children's phones paired again. */
export async function format1Family(stage: Stage) {
  const family = await restoreFamily(stage);
  stage.setTime(CAPTURED_AT);
  const { jo, sam, mia } = family;
  return { ...family, sam: await jo.setUpPhoneFor(sam.id), mia: await jo.setUpPhoneFor(mia.id) };
}

/** `prepare` runs on format 1, for a case that the fixture does not hold. */
export async function freshlyUpgraded(stage: Stage, prepare?: (family: Family) => unknown) {
  const family = await format1Family(stage);
  await prepare?.(family);
  await stage.runJob('upgradeData');
  return omit(family, ['restorePhone']);
}

const copyOfUpgraded = copiedScene((stage) => freshlyUpgraded(stage));

/** A copy, so its feed checksums are those of other ids, and change at the next write. */
export function upgradedFamily(stage: Stage) {
  stage.setTime(CAPTURED_AT);
  return copyOfUpgraded(stage);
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
