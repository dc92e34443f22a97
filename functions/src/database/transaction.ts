import type {
  Firestore,
  QueryDocumentSnapshot,
  Transaction as FirestoreTransaction,
  WithFieldValue,
} from 'firebase-admin/firestore';
import type { Identified, Path } from '../../../domain/paths';
import { converter, matching, type Narrowing } from './documents';

export type DocumentKey = [path: string, id: string];
export type Task = () => Promise<unknown>;

/** Firestore takes 10 MiB, index entries included. Stopping here keeps a commit under half that. */
const FULL_AT_BYTES = 3 * 2 ** 20;
/** As much as a write to an occurrence changes, which has the most indexes. */
const INDEX_BYTES_PER_WRITE = 14_000;

/**
 * Firestore wants all reads before the first write. This holds writes back until the end, and
 * remembers what was read and written, so that steps from different areas can follow one another.
 */
export class Transaction {
  readonly tasksBeforeReply: Task[] = [];
  readonly tasksAfterCommit: Task[] = [];
  private readonly known = new Map<string, unknown>();
  /** Updates of documents that have not been read, to lay over them if they are. */
  private readonly blindUpdates = new Map<string, object>();
  private readonly writes: (() => void)[] = [];
  private estimatedBytes = 0;

  constructor(
    private readonly firestore: Firestore,
    private readonly inner: FirestoreTransaction,
  ) {}

  /** Fetches several documents in one round trip, for `get` to return later. */
  async preload(...documents: DocumentKey[]): Promise<void> {
    const references = [...new Set(documents.map(([path, id]) => `${path}/${id}`))]
      .filter((key) => !this.known.has(key))
      .map((key) => this.firestore.doc(key).withConverter(converter()));
    if (references.length === 0) return;
    for (const snapshot of await this.inner.getAll(...references)) {
      this.remember(snapshot.ref.path, snapshot.data() ?? null);
    }
  }

  async get<Document>(path: Path<Document>, id: string): Promise<Document | null> {
    await this.preload([path, id]);
    return this.known.get(`${path}/${id}`) as Document | null;
  }

  /** Those of the documents that exist, in the order of their ids. */
  async getAll<Document>(path: Path<Document>, ids: readonly string[]): Promise<Document[]> {
    await this.preload(...ids.map((id): DocumentKey => [path, id]));
    const documents = await Promise.all(ids.map((id) => this.get(path, id)));
    return documents.filter((document) => document !== null);
  }

  async count<Document>(path: Path<Document>, fields: Partial<NoInfer<Document>>): Promise<number> {
    const query = matching<Document>(fields)(
      this.firestore.collection(path).withConverter(converter<Document>()),
    );
    return (await this.inner.get(query.count())).data().count;
  }

  /** What matched before this transaction, with the changes that it has made to them since. */
  async list<Document>(
    path: Path<Document>,
    narrow: Narrowing<Document> = matching({}),
  ): Promise<Document[]> {
    const query = narrow(this.firestore.collection(path).withConverter(converter<Document>()));
    const { docs } = await this.inner.get(query);
    return docs
      .map((snapshot) => this.remember(snapshot.ref.path, snapshot.data()))
      .filter((document) => document !== null);
  }

  set<Document extends Identified>(path: Path<Document>, document: NoInfer<Document>): void {
    const reference = this.firestore.doc(`${path}/${document.id}`);
    this.known.set(reference.path, document);
    this.hold(document, () => this.inner.set(reference, document));
  }

  update<Document extends Identified>(
    path: Path<Document>,
    id: string,
    changes: Partial<NoInfer<Document>>,
  ): void {
    const key = `${path}/${id}`;
    const known = this.known.get(key);
    if (known) this.known.set(key, { ...known, ...changes });
    else this.blindUpdates.set(key, { ...this.blindUpdates.get(key), ...changes });
    this.hold(known ?? changes, () =>
      this.inner.update(this.firestore.doc(key), changes as object),
    );
  }

  /** Spares reading again what was read outside. The commit fails if that has changed since. */
  updateIfUnchanged<Document>(
    { ref, updateTime: lastUpdateTime }: QueryDocumentSnapshot<Document>,
    changes: Partial<NoInfer<Document>>,
  ): void {
    this.hold(changes, () => this.inner.update(ref, changes as object, { lastUpdateTime }));
  }

  /** Writes without reading, as increments need. `get` does not see the result. */
  merge<Document extends Identified>(
    path: Path<Document>,
    document: WithFieldValue<NoInfer<Document>> & Identified,
  ): void {
    this.hold(document, () =>
      this.inner.set(this.firestore.doc(`${path}/${document.id}`), document, { merge: true }),
    );
  }

  delete(path: string, id: string): void {
    const reference = this.firestore.doc(`${path}/${id}`);
    this.hold(this.known.get(reference.path) ?? {}, () => this.inner.delete(reference));
    this.known.set(reference.path, null);
  }

  /** For a few documents. `Database.deleteAll` takes any number. */
  async deleteMatching<Document extends Identified>(
    path: Path<Document>,
    fields: Partial<NoInfer<Document>>,
  ): Promise<void> {
    for (const { id } of await this.list(path, matching(fields))) this.delete(path, id);
  }

  /** Work that can grow with the household stops here, and goes on in another transaction. */
  get isFull(): boolean {
    return this.estimatedBytes >= FULL_AT_BYTES;
  }

  *whileThereIsRoom<Item>(items: Iterable<Item>): Generator<Item> {
    for (const item of items) {
      if (this.isFull) return;
      yield item;
    }
  }

  /** For what must not repeat when the transaction does. */
  afterCommit(task: Task): void {
    this.tasksAfterCommit.push(task);
  }

  /** The same, for work that may take longer than a caller will wait. */
  beforeReply(task: Task): void {
    this.tasksBeforeReply.push(task);
  }

  flushWrites(): void {
    for (const write of this.writes) write();
  }

  private hold(document: object, write: () => void): void {
    this.estimatedBytes += Buffer.byteLength(JSON.stringify(document)) + INDEX_BYTES_PER_WRITE;
    this.writes.push(write);
  }

  private remember<Document>(key: string, stored: Document): Document | null {
    if (!this.known.has(key))
      this.known.set(key, stored && { ...stored, ...this.blindUpdates.get(key) });
    return this.known.get(key) as Document | null;
  }
}
