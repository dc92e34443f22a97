import * as firestore from 'firebase/firestore';
import type { Identified, Path } from '../../../domain/paths';
import { withDates } from '../../../domain/stored';
import type { Backend } from '../server/backend';
import { withTimeout } from '../server/timing';
import type { Access } from './access';

export interface Observer<Data> {
  /** The server has confirmed this data. */
  next(data: Data): void;
  /** What Firestore holds is no longer known to be current. */
  unconfirmed(): void;
  error(error: unknown): void;
}

/** Something that a screen can show. Sources with the same key are the same. */
export interface Source<Data> {
  key: string;
  /** Sources that share one start from each other's last data, as yesterday's does for today's. */
  cacheKey?: string;
  access: Access;
  /** The collection that it listens to. Null if it answers once, and has to be asked for news. */
  livePath: string | null;
  listen(backend: Backend, observer: Observer<Data>): () => void;
}

type Field<Document> = keyof NoInfer<Document> & string;
export type Filter<Document> = [Field<Document>, firestore.WhereFilterOp, unknown];

export interface Query<Document> {
  path: Path<Document>;
  access: Access;
  where?: Filter<Document>[];
  newestFirstBy?: Field<Document>;
  oldestFirstBy?: Field<Document>;
  limit?: number;
}

// Without this, an empty result that was first reported offline is never confirmed.
const WITH_METADATA = { includeMetadataChanges: true };

function documentOf<Document>(snapshot: firestore.DocumentSnapshot): Document {
  return withDates({ ...snapshot.data(), id: snapshot.id }, firestore.Timestamp) as Document;
}

function build<Document>(
  backend: Backend,
  { path, where = [], newestFirstBy, oldestFirstBy, limit }: Query<Document>,
): firestore.Query {
  const order = newestFirstBy ? [newestFirstBy, firestore.documentId()] : [];
  return firestore.query(
    firestore.collection(backend.firestore, path),
    ...where.map((filter) => firestore.where(...filter)),
    ...order.map((field) => firestore.orderBy(field, 'desc')),
    ...(oldestFirstBy ? [firestore.orderBy(oldestFirstBy)] : []),
    ...(limit ? [firestore.limit(limit)] : []),
  );
}

export function isDenial(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'permission-denied';
}

export function documentSource<Document>(
  path: Path<Document>,
  id: string,
  access: Access,
): Source<Document | null> {
  return {
    key: `${path}/${id}`,
    access,
    livePath: path,
    listen: (backend, observer) =>
      firestore.onSnapshot(
        firestore.doc(backend.firestore, path, id),
        WITH_METADATA,
        (snapshot) => {
          if (snapshot.metadata.fromCache) observer.unconfirmed();
          else observer.next(snapshot.exists() ? documentOf<Document>(snapshot) : null);
        },
        observer.error,
      ),
  };
}

export function querySource<Document>(query: Query<Document>): Source<Document[]> {
  const { access, ...wanted } = query;
  return {
    key: JSON.stringify(wanted),
    access,
    livePath: query.path,
    listen(backend, observer) {
      // An unchanged document stays the same object, so its row is not drawn again.
      const documents: Document[] = [];
      return firestore.onSnapshot(
        build(backend, query),
        WITH_METADATA,
        (snapshot) => {
          for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
            if (type !== 'added') documents.splice(oldIndex, 1);
            if (type !== 'removed') documents.splice(newIndex, 0, documentOf<Document>(doc));
          }
          if (snapshot.metadata.fromCache) observer.unconfirmed();
          else observer.next([...documents]);
        },
        observer.error,
      );
    },
  };
}

/** The same source, whose data is changed before it is shown and cached. */
export function mapSource<From, To>(source: Source<From>, change: (data: From) => To): Source<To> {
  return {
    ...source,
    listen: (backend, observer) =>
      source.listen(backend, { ...observer, next: (data) => observer.next(change(data)) }),
  };
}

export function oneTimeSource<Data>(
  key: string,
  access: Access,
  load: (backend: Backend) => Promise<Data>,
): Source<Data> {
  return {
    key,
    access,
    livePath: null,
    listen(backend, observer) {
      let isWanted = true;
      withTimeout(load(backend)).then(
        (data) => isWanted && observer.next(data),
        (error: unknown) => isWanted && observer.error(error),
      );
      return () => {
        isWanted = false;
      };
    },
  };
}

export function countSource<Document>(query: Query<Document>): Source<number> {
  return oneTimeSource(`count ${querySource(query).key}`, query.access, async (backend) => {
    return (await firestore.getCountFromServer(build(backend, query))).data().count;
  });
}

/** Reads a query once: from its start, or from after one of its documents. */
export async function fetchDocuments<Document extends Identified>(
  backend: Backend,
  query: Query<Document>,
  after?: Document,
): Promise<Document[]> {
  const cursor =
    after && query.newestFirstBy
      ? [firestore.startAfter(after[query.newestFirstBy], after.id)]
      : [];
  const { docs } = await firestore.getDocsFromServer(
    firestore.query(build(backend, query), ...cursor),
  );
  return docs.map((snapshot) => documentOf<Document>(snapshot));
}
