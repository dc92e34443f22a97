import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Person } from '../../dev/stage/person';
import { PASSWORD, Stage } from '../../dev/stage/stage';
import type { Storage } from '../../src/data/storage/storage';

// What the first release stored. The README beside the fixture says what it holds.

const BATCH_SIZE = 500;

type Name = 'jo' | 'alex' | 'sam' | 'mia' | 'nana' | 'leo';
type Identity = Pick<Person, 'id' | 'email' | 'householdId'>;

interface Family {
  capturedAt: string;
  today: string;
  people: Record<Name, Identity>;
  documents: Record<string, object>;
}

/** `newIds` says what each of the fixture's ids becomes. */
function readFixture<Content>(name: string, newIds = new Map<string, string>()): Content {
  let text = readFileSync(join(__dirname, '../fixtures/format1', `${name}.json`), 'utf8');
  for (const [oldId, newId] of newIds) text = text.replaceAll(oldId, newId);
  return JSON.parse(text, (_key, value) => (value?.$date ? new Date(value.$date) : value));
}

async function writeDocuments({ database: { firestore } }: Stage, { documents }: Family) {
  const entries = Object.entries(documents);
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [path, data] of entries.slice(start, start + BATCH_SIZE))
      batch.set(firestore.doc(path), data);
    await batch.commit();
  }
}

async function restoreAccounts({ server: { auth } }: Stage, { people, documents }: Family) {
  const everyone = Object.values(people);
  // A removed child profile has neither a user document nor a sign-in.
  for (const { id: uid, email } of everyone.filter(({ id }) => `users/${id}` in documents))
    await auth.createUser(
      email ? { uid, email, emailVerified: true, password: PASSWORD } : { uid },
    );
}

/** Its people and households get new ids, so that tests share nothing. It sets no clock. */
export async function restoreFamily(stage: Stage) {
  const newIds = new Map<string, string>();
  for (const { id, householdId, email } of Object.values(readFixture<Family>('family').people)) {
    newIds.set(id, randomUUID()).set(householdId, randomUUID());
    if (email) newIds.set(email, `${randomUUID()}@example.com`);
  }
  const family = readFixture<Family>('family', newIds);
  const { people, today, capturedAt } = family;
  await Promise.all([writeDocuments(stage, family), restoreAccounts(stage, family)]);
  const persons = Object.fromEntries(
    Object.entries(people).map(([name, { id, email, householdId }]) => [
      name,
      new Person(stage, id, email, householdId),
    ]),
  ) as Record<Name, Person>;
  /** The app's own rows only, so the phone still has to be signed in. */
  async function restorePhone(storage: Storage, phone: 'parentPhone' | 'childPhone') {
    for (const [key, row] of Object.entries(readFixture<Record<string, string>>(phone, newIds)))
      await storage.setItem(key, row);
  }

  return { ...persons, today, capturedAt: new Date(capturedAt), restorePhone };
}
