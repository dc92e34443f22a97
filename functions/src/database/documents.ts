import {
  GrpcStatus,
  Timestamp,
  type DocumentData,
  type FirestoreDataConverter,
  type Query,
} from 'firebase-admin/firestore';
import { withDates } from '../../../domain/stored';

export type Narrowing<Document> = (query: Query<Document>) => Query<Document>;

export function converter<Document>(): FirestoreDataConverter<Document> {
  return {
    toFirestore: (document: unknown) => document as DocumentData,
    fromFirestore: (snapshot) =>
      withDates({ ...snapshot.data(), id: snapshot.id }, Timestamp) as Document,
  };
}

/** Narrows a query to the documents that have all of these values. */
export function matching<Document>(fields: Partial<NoInfer<Document>>): Narrowing<Document> {
  return (query) =>
    Object.entries(fields).reduce(
      (narrowed, [field, value]) => narrowed.where(field, '==', value),
      query,
    );
}

/** Waits for a write that names a `lastUpdateTime`. False if its document has changed or gone since. */
export async function isUncontested(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    const { code } = error as { code?: GrpcStatus };
    if (code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND) return false;
    throw error;
  }
}
