import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Stage } from '../../dev/stage/stage';
import type { Storage } from '../../src/data/storage/storage';
import { bringOnStage, renaming, type Identity } from './newIdentities';

// What the first release stored. The README beside the fixture says what it holds.

const BATCH_SIZE = 500;

type Name = 'jo' | 'alex' | 'sam' | 'mia' | 'nana' | 'leo';

interface Family {
  capturedAt: string;
  people: Record<Name, Identity>;
  documents: Record<string, object>;
}

function readFixture<Content>(name: string, rename = (text: string) => text): Content {
  const text = rename(readFileSync(join(__dirname, '../fixtures/format1', `${name}.json`), 'utf8'));
  return JSON.parse(text, (_key, value) => (value?.$date ? new Date(value.$date) : value));
}

const { people, capturedAt } = readFixture<Family>('family');

export const CAPTURED_AT = new Date(capturedAt);

async function writeDocuments({ database: { firestore } }: Stage, { documents }: Family) {
  const entries = Object.entries(documents);
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [path, data] of entries.slice(start, start + BATCH_SIZE))
      batch.set(firestore.doc(path), data);
    await batch.commit();
  }
}

/** Its people and households get new ids. It sets no clock. */
export async function restoreFamily(stage: Stage) {
  const rename = renaming(people);
  await writeDocuments(stage, readFixture<Family>('family', rename));
  const persons = await bringOnStage(stage, people, rename);

  /** The app's own rows only, so the phone still has to be signed in. */
  async function restorePhone(storage: Storage, phone: 'parentPhone' | 'childPhone') {
    for (const [key, row] of Object.entries(readFixture<Record<string, string>>(phone, rename)))
      await storage.setItem(key, row);
  }

  return { ...persons, restorePhone };
}
