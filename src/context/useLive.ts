import { useMemo, useState, useSyncExternalStore } from 'react';
import type { ListenerPool } from '../data/live/listenerPool';
import type { LiveState } from '../data/live/sharedListener';
import type { Source } from '../data/live/source';
import { useMemberData } from './MemberDataContext';

export interface Live<Data> extends LiveState<Data> {
  retry(): void;
}

export interface LiveUnion<Document> extends Live<Document[]> {
  /** The server has answered every query, so what is missing does not exist. */
  isComplete: boolean;
}

interface Watch<Data> {
  key: string;
  subscribe(onChange: () => void): () => void;
  read(): LiveState<Data>[];
  retry(): void;
}

function createWatch<Data>(pool: ListenerPool, sources: Source<Data>[], key: string): Watch<Data> {
  let last: LiveState<Data>[] = [];
  return {
    key,
    subscribe(onChange) {
      const stops = sources.map((source) => pool.watch(source, onChange));
      return () => stops.forEach((stop) => stop());
    },
    read() {
      // React needs the same array back for as long as nothing has changed.
      const states = sources.map((source) => pool.read(source));
      if (states.some((state, index) => state !== last[index])) last = states;
      return last;
    },
    retry: () => sources.forEach((source) => pool.retry(source)),
  };
}

/** Callers may build their sources anew on each render: only the keys count. */
export function useLiveEach<Data>(sources: Source<Data>[]): {
  states: LiveState<Data>[];
  retry(): void;
} {
  const { live: pool } = useMemberData();
  const key = sources.map((source) => source.key).join('\n');
  const [watch, setWatch] = useState(() => createWatch(pool, sources, key));
  const current = watch.key === key ? watch : createWatch(pool, sources, key);
  if (current !== watch) setWatch(current);
  return { states: useSyncExternalStore(current.subscribe, current.read), retry: current.retry };
}

/** With no source it reads nothing, and stays loading. */
export function useLive<Data>(source: Source<Data> | null): Live<Data> {
  const { states, retry } = useLiveEach(source ? [source] : []);
  return useMemo(
    () => ({ status: 'loading', data: undefined, ...states[0], retry }),
    [states, retry],
  );
}

/** Several queries as one. The first decides the status, and the others add what they have. */
export function useLiveUnion<Document>(sources: Source<Document[]>[]): LiveUnion<Document> {
  const { states, retry } = useLiveEach(sources);
  return useMemo(
    () => ({
      status: states[0]?.status ?? 'loading',
      data: states[0]?.data && states.flatMap(({ data }) => data ?? []),
      isComplete: states.every(({ status }) => status === 'fresh' || status === 'denied'),
      retry,
    }),
    [states, retry],
  );
}
