import { union } from '../../domain/collections';
import declared from '../../firestore.indexes.json';

interface Field {
  fieldPath: string;
  order?: string;
}

/** Only ever compared for equality, which Firestore serves by merging single-field indexes. */
const EQUALITY_FIELDS = /Id$|^(active|createdBy|displayName|kind|role|status|wonOn)$/;

function describeIndex(collection: string, scope: string, fields: Field[]) {
  return `${scope} ${collection}: ${fields.map(({ fieldPath, order = 'CONTAINS' }) => `${fieldPath} ${order}`).join(', ')}`;
}

const declaredIndexes = [
  ...declared.indexes.map(({ collectionGroup, queryScope, fields }) =>
    describeIndex(collectionGroup, queryScope, fields),
  ),
  ...declared.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map((index) =>
      describeIndex(collectionGroup, index.queryScope, [{ ...index, fieldPath }]),
    ),
  ),
];

function canBeMerged(collection: string, { fieldPath }: Field) {
  const isOverridden = declared.fieldOverrides.some(
    (override) => override.collectionGroup === collection && override.fieldPath === fieldPath,
  );
  return EQUALITY_FIELDS.test(fieldPath) && !isOverridden;
}

/** The emulator runs any query, and production only those that have an index. */
export async function requireDeclaredIndexes(projectId: string) {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  expect(response.status).toBe(200);
  const { reports = [] } = await response.json();
  const undeclared = [];
  for (const { index } of reports) {
    const collection = index.name.split('/')[5];
    const fields = index.fields.filter(({ fieldPath }: Field) => fieldPath !== '__name__');
    if (
      index.queryScope === 'COLLECTION' &&
      fields.every((field: Field) => canBeMerged(collection, field))
    )
      continue;
    const needed = describeIndex(collection, index.queryScope, fields);
    if (!declaredIndexes.includes(needed)) undeclared.push(needed);
  }
  expect(undeclared).toEqual([]);
  // A deploy fails on an index that is declared twice.
  expect(union(declaredIndexes)).toEqual(declaredIndexes);
}
