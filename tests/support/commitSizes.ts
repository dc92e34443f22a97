import { Timestamp } from 'firebase-admin/firestore';
import type { Stage } from '../../dev/stage/stage';
import { union } from '../../domain/collections';
import { withDates } from '../../domain/stored';
import { MINUTE } from '../../domain/time/durations';
import declared from '../../firestore.indexes.json';
import { followUpsPath } from '../../functions/src/core/followUps';
import { eventually } from './eventually';

// Sizes as https://firebase.google.com/docs/firestore/storage-size gives them. A commit's is that
// of its documents, and of the index entries that it adds or removes. The emulator checks none.

type Fields = Record<string, unknown>;

const WRITERS = ['set', 'update', 'delete'] as const;
const OVERHEAD = 32;
const LONGEST_INDEXED_VALUE = 1500;
const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

const sum = (sizes: number[]) => sizes.reduce((total, size) => total + size, 0);

function isMap(value: unknown): value is Fields {
  return value instanceof Object && !Array.isArray(value) && !(value instanceof Date);
}

function sizeOf(value: unknown): number {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (Array.isArray(value)) return sum(value.map(sizeOf));
  if (isMap(value)) return sizeOf(Object.entries(value)) + OVERHEAD;
  return value === null || typeof value === 'boolean' ? 1 : 8;
}

const sizeOfName = (segments: string[]) => sizeOf(segments) + 16;

function leavesOf(fields: Fields, prefix = ''): [string, unknown][] {
  return Object.entries(fields).flatMap(([name, value]): [string, unknown][] =>
    isMap(value) ? leavesOf(value, `${prefix}${name}.`) : [[prefix + name, value]],
  );
}

function indexesOf(collection: string | undefined, fieldPaths: string[]) {
  const overrides = declared.fieldOverrides.filter((one) => one.collectionGroup === collection);
  return [
    ...declared.indexes.filter(({ collectionGroup }) => collectionGroup === collection),
    ...fieldPaths.flatMap((fieldPath) =>
      (overrides.find((one) => one.fieldPath === fieldPath)?.indexes ?? AUTOMATIC_INDEXES).map(
        (index) => ({ queryScope: index.queryScope, fields: [{ ...index, fieldPath }] }),
      ),
    ),
  ];
}

/** The size of each of a document's index entries, under a key that changes when the entry does. */
function indexEntriesOf(segments: string[], document: Fields) {
  const values = new Map(leavesOf(document));
  const entries = new Map<string, number>();
  for (const index of indexesOf(segments.at(-2), [...values.keys()])) {
    let rows: unknown[][] = [index.fields.length === 1 ? [index.fields[0].fieldPath] : []];
    for (const field of index.fields) {
      const value = values.get(field.fieldPath);
      const elements = Array.isArray(value) ? value : [];
      const indexed = 'arrayConfig' in field || value === undefined ? elements : [value];
      rows = rows.flatMap((row) => indexed.map((one) => [...row, one]));
    }
    const parent = index.queryScope === 'COLLECTION' ? sizeOfName(segments.slice(0, -2)) : 0;
    for (const row of rows) {
      const sizes = row.map((value) => Math.min(sizeOf(value), LONGEST_INDEXED_VALUE));
      entries.set(
        JSON.stringify([index, row]),
        sizeOfName(segments) + parent + sum(sizes) + OVERHEAD,
      );
    }
  }
  return entries;
}

export function sizeOfWrite(path: string, before: Fields | undefined, after: Fields | undefined) {
  const segments = path.split('/');
  const document = sizeOfName(segments) + sizeOf(after ?? before ?? {});
  const [old, fresh] = [before, after].map((fields = {}) => indexEntriesOf(segments, fields));
  const changed = [...old, ...fresh].filter(([key]) => old.has(key) !== fresh.has(key));
  return document + sum(changed.map(([, size]) => size));
}

/** Does the work, and gives the size in MiB of its largest transaction. */
export async function largestCommitOf({ database }: Stage, work: () => Promise<unknown>) {
  const { firestore } = database;
  const runTransaction = firestore.runTransaction.bind(firestore);
  const read = async (paths: string[]) =>
    paths.length === 0
      ? []
      : (await firestore.getAll(...paths.map((path) => firestore.doc(path)))).map(
          (snapshot) => withDates(snapshot.data(), Timestamp) as Fields | undefined,
        );

  const sizes: number[] = [];
  const spy = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (attempt) => {
    let paths: string[] = [];
    let before: (Fields | undefined)[] = [];
    const result = await runTransaction(async (transaction) => {
      const writers = WRITERS.map((name) => jest.spyOn(transaction, name));
      const outcome = await attempt(transaction);
      paths = union(...writers.map(({ mock }) => mock.calls.map(([{ path }]) => path)));
      before = await read(paths);
      return outcome;
    });
    const after = await read(paths);
    sizes.push(sum(paths.map((path, index) => sizeOfWrite(path, before[index], after[index]))));
    return result;
  });

  try {
    await work();
    // A follow-up goes on after the reply, if it takes long.
    await eventually(
      async () => expect(await database.list(followUpsPath)).toEqual([]),
      2 * MINUTE,
    );
  } finally {
    spy.mockRestore();
  }
  expect(sizes).not.toEqual([]);
  return Math.max(...sizes) / 2 ** 20;
}
