import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Person } from '../../dev/stage/person';
import { PASSWORD, Stage } from '../../dev/stage/stage';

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

function readFixture<Content>(name: string): Content {
  return JSON.parse(
    readFileSync(join(__dirname, '../fixtures/format1', `${name}.json`), 'utf8'),
    (_key, value) => (value?.$date ? new Date(value.$date) : value),
  );
}

async function wipeHousehold({ database: { firestore } }: Stage, householdId: string) {
  const references = [
    ['calendarTokens', 'householdId'],
    ['codes', 'householdId'],
    ['purchases', 'householdId'],
    ['followUps', 'input.householdId'],
    ['familyLinks', 'householdAId'],
    ['familyLinks', 'householdBId'],
  ] as const;
  for (const [collection, field] of references) {
    const { docs } = await firestore.collection(collection).where(field, '==', householdId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
  await firestore.recursiveDelete(firestore.doc(`households/${householdId}`));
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
  await auth.deleteUsers(everyone.map(({ id }) => id));
  // A removed child profile has neither a user document nor a sign-in.
  for (const { id: uid, email } of everyone.filter(({ id }) => `users/${id}` in documents))
    await auth.createUser(
      email ? { uid, email, emailVerified: true, password: PASSWORD } : { uid },
    );
}

/** Replaces whatever is left of both households. It does not set the stage's clock. */
export async function restoreFamily(stage: Stage) {
  const family = readFixture<Family>('family');
  const { people, today, capturedAt } = family;
  for (const { householdId } of [people.jo, people.nana]) await wipeHousehold(stage, householdId);
  await Promise.all([writeDocuments(stage, family), restoreAccounts(stage, family)]);
  const persons = Object.fromEntries(
    Object.entries(people).map(([name, { id, email, householdId }]) => [
      name,
      new Person(stage, id, email, householdId),
    ]),
  ) as Record<Name, Person>;
  return { ...persons, today, capturedAt: new Date(capturedAt) };
}

/** The app's own rows only, so the phone still has to be signed in. */
export async function restorePhone(
  storage: { setItem(key: string, value: string): Promise<void> },
  phone: 'parentPhone' | 'childPhone',
) {
  for (const [key, text] of Object.entries(readFixture<Record<string, string>>(phone)))
    await storage.setItem(key, text);
}
