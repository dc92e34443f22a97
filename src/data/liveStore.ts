import { MINUTE } from '../../domain/time/durations';
import type { Backend } from './backend';
import type { Cache } from './cache';
import { Feed, type LiveState } from './feed';
import type { Source } from './source';

/** A listener outlives its screen for a while, as starting it again bills its whole result. */
const LINGER = 2 * MINUTE;

/** All the server data that one member is looking at, backed by their cache. */
export class LiveStore {
  private readonly feeds = new Map<string, Feed<unknown>>();
  private readonly lingering = new Map<string, ReturnType<typeof setTimeout>>();
  private isOnline = true;
  private isClosed = false;

  constructor(
    private readonly backend: Backend,
    private readonly cache: Cache,
  ) {}

  read<Data>(source: Source<Data>): LiveState<Data> {
    return this.feedOf(source).state;
  }

  watch(source: Source<unknown>, watcher: () => void): () => void {
    if (this.isClosed) return () => undefined;
    const feed = this.feedOf(source);
    clearTimeout(this.lingering.get(source.key));
    feed.watchers.add(watcher);
    feed.start();
    return () => {
      feed.watchers.delete(watcher);
      if (feed.watchers.size > 0 || this.feeds.get(source.key) !== feed) return;
      if (source.isLive)
        this.lingering.set(
          source.key,
          setTimeout(() => this.drop(source.key), LINGER),
        );
      else this.drop(source.key);
    };
  }

  retry(source: Source<unknown>): void {
    const feed = this.feedOf(source);
    feed.setStatus('loading');
    feed.restart();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const feed of this.feeds.values()) {
      if (isOnline) this.retry(feed.source);
      else feed.setStatus('offline');
    }
  }

  /** Removes from the phone what the member may no longer see. */
  forget(isUnwanted: (key: string) => boolean): void {
    for (const key of [...this.feeds.keys(), ...this.cache.keys()].filter(isUnwanted)) {
      if (!this.isWatched(key)) this.drop(key);
      this.cache.remove(key);
    }
  }

  close(): void {
    this.isClosed = true;
    for (const key of [...this.feeds.keys()]) this.drop(key);
  }

  private isWatched(key: string): boolean {
    return Boolean(this.feeds.get(key)?.watchers.size);
  }

  private drop(key: string): void {
    clearTimeout(this.lingering.get(key));
    this.lingering.delete(key);
    this.feeds.get(key)?.stop();
    this.feeds.delete(key);
  }

  private store(key: string, data: unknown): void {
    if (data === undefined) return this.cache.remove(key);
    this.cache.set(key, data);
    this.cache.trim((other) => this.isWatched(other));
  }

  private feedOf<Data>(source: Source<Data>): Feed<Data> {
    const { key } = source;
    if (!this.feeds.has(key)) {
      const state: LiveState<unknown> = {
        status: this.isOnline ? 'loading' : 'offline',
        data: this.cache.get(key),
      };
      this.feeds.set(
        key,
        new Feed<unknown>(this.backend, source, state, (data) => this.store(key, data)),
      );
    }
    return this.feeds.get(key) as Feed<Data>;
  }
}
