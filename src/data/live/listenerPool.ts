import { MINUTE, SECOND } from '../../../domain/time/durations';
import type { Backend } from '../server/backend';
import { withTimeout } from '../server/timing';
import type { Cache } from '../storage/cache';
import type { Access } from './access';
import { SharedListener, type LiveState, type LiveStatus } from './sharedListener';
import type { Source } from './source';

/** A listener outlives its screen for a while, as starting it again bills its whole result. */
const LINGER = 2 * MINUTE;

const HEAD_START = 3 * SECOND;

/** All the server data that one member is looking at, backed by their cache. */
export class ListenerPool {
  private readonly listeners = new Map<string, SharedListener<unknown>>();
  private readonly lingering = new Map<string, ReturnType<typeof setTimeout>>();
  private isOnline = true;
  private isClosed = false;

  constructor(
    private readonly backend: Backend,
    private readonly cache: Cache,
    /** Called when a listener has failed and its old data is still on show. */
    private readonly onStale: () => void,
  ) {}

  read<Data>(source: Source<Data>): LiveState<Data> {
    return this.listenerOf(source).state;
  }

  watch(source: Source<unknown>, watcher: () => void): () => void {
    if (this.isClosed) return () => undefined;
    const listener = this.listenerOf(source);
    clearTimeout(this.lingering.get(source.key));
    listener.watchers.add(watcher);
    listener.start();
    return () => {
      listener.watchers.delete(watcher);
      if (listener.watchers.size > 0 || this.listeners.get(source.key) !== listener) return;
      // One that shares its cache row has a successor, whose data it must not write over.
      if (source.livePath && !source.cacheKey)
        this.lingering.set(
          source.key,
          setTimeout(() => this.drop(source.key), LINGER),
        );
      else this.drop(source.key);
    };
  }

  /**
   * Waits for the server's word on a source, when the server has just been heard from. A listener
   * that still counts as offline is stuck, and is started again.
   */
  confirm(source: Source<unknown>): Promise<void> {
    if (this.read(source).status === 'offline') this.retry(source);
    return this.waitFor(source, (status) => status === 'fresh' || status === 'denied');
  }

  watchedSources(): Source<unknown>[] {
    return [...this.listeners.values()]
      .map(({ source }) => source)
      .filter(({ key, livePath }) => livePath && this.isWatched(key));
  }

  /** Gives the listeners that are starting a moment to get their first answer. */
  async started(): Promise<void> {
    await Promise.allSettled(
      this.watchedSources().map((source) =>
        this.waitFor(source, (status) => status !== 'loading', HEAD_START),
      ),
    );
  }

  retry(source: Source<unknown>): void {
    const listener = this.listenerOf(source);
    listener.setStatus('loading');
    listener.restart();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.listeners.values()) {
      if (isOnline) this.retry(listener.source);
      else listener.setStatus('offline');
    }
  }

  /** Removes from the phone what the member may no longer see. */
  forget(isLost: (access: Access) => boolean): void {
    for (const { source } of [...this.listeners.values()]) {
      if (isLost(source.access) && !this.isWatched(source.key)) this.drop(source.key);
    }
    this.cache.forget(isLost);
  }

  close(): void {
    this.isClosed = true;
    for (const key of [...this.listeners.keys()]) this.drop(key);
  }

  /** Watches a source until its status is a wanted one. Rejects if that takes too long. */
  private async waitFor(
    source: Source<unknown>,
    isWanted: (status: LiveStatus) => boolean,
    timeout?: number,
  ): Promise<void> {
    let stopWatching = (): void => undefined;
    const reached = new Promise<void>((resolve) => {
      const check = (): void => {
        if (isWanted(this.read(source).status)) resolve();
      };
      stopWatching = this.watch(source, check);
      check();
    });
    await withTimeout(reached, timeout).finally(stopWatching);
  }

  private isWatched(key: string): boolean {
    return Boolean(this.listeners.get(key)?.watchers.size);
  }

  private drop(key: string): void {
    clearTimeout(this.lingering.get(key));
    this.lingering.delete(key);
    this.listeners.get(key)?.stop();
    this.listeners.delete(key);
  }

  private store(key: string, data: unknown, access: Access): void {
    // An answer from the server outranks what the phone says about its network.
    this.isOnline = true;
    this.cache.set(key, data, access);
    this.cache.trim((other) => this.isWatched(other));
  }

  /** Firestore cuts a listener only when its result changes, so one denial has the rest checked. */
  private deny(key: string): void {
    this.cache.remove(key);
    for (const { source, state } of [...this.listeners.values()]) {
      if (state.status === 'fresh') this.retry(source);
    }
  }

  private listenerOf<Data>(source: Source<Data>): SharedListener<Data> {
    const { key, cacheKey = key, access } = source;
    if (!this.listeners.has(key)) {
      const state: LiveState<unknown> = {
        status: this.isOnline ? 'loading' : 'offline',
        data: this.cache.get(cacheKey),
      };
      this.listeners.set(
        key,
        new SharedListener<unknown>(this.backend, source, state, {
          onData: (data) => this.store(cacheKey, data, access),
          onDenied: () => this.deny(cacheKey),
          onStale: this.onStale,
        }),
      );
    }
    return this.listeners.get(key) as SharedListener<Data>;
  }
}
