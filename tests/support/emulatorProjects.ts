import { randomUUID } from 'node:crypto';

// Whole projects, through the Firestore emulator's REST API.

interface RestDocument {
  name: string;
  fields: object;
}

export const newProjectId = () => `demo-${randomUUID().slice(0, 8)}`;

function documentsUrl(api: 'v1' | 'emulator/v1', projectId: string) {
  return `http://${process.env.FIRESTORE_EMULATOR_HOST}/${api}/projects/${projectId}/databases/(default)/documents`;
}

async function post(projectId: string, method: 'commit' | 'runQuery', request: object) {
  const response = await fetch(`${documentsUrl('v1', projectId)}:${method}`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify(request),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

export async function allDocumentsIn(projectId: string): Promise<RestDocument[]> {
  const structuredQuery = { from: [{ allDescendants: true }] };
  const rows: { document?: RestDocument }[] = await post(projectId, 'runQuery', {
    structuredQuery,
  });
  return rows.flatMap(({ document }) => document ?? []);
}

export async function storeDocuments(projectId: string, documents: RestDocument[]) {
  const writes = documents.map(({ name, fields }) => ({ update: { name, fields } }));
  await post(projectId, 'commit', { writes });
}

export async function eraseProject(projectId: string) {
  await fetch(documentsUrl('emulator/v1', projectId), { method: 'DELETE' });
}
