import { useState } from 'react';
import type { Identified } from '../../../domain/paths';
import { useServices } from '../../context/ServicesContext';
import { useLive, type Live } from '../../context/useLive';
import { fetchDocuments, querySource, type Query } from '../../data/live/source';

const PAGE_SIZE = 30;

export interface Pages<Document> extends Live<Document[]> {
  hasOlder: boolean;
  loadOlder(): Promise<void>;
}

interface Shown<Document> {
  newest: Document[] | undefined;
  all: Document[];
  hasOlder: boolean;
}

/** Keeps what slid out of the newest page, unless the two no longer meet and would hide a gap. */
function withNewest<Document extends Identified>(
  shown: Shown<Document>,
  newest: Document[] | undefined,
): Shown<Document> {
  const page = newest ?? [];
  const isFull = page.length === PAGE_SIZE;
  const meetsAt = shown.all.findIndex(({ id }) => id === page.at(-1)?.id);
  if (!isFull || meetsAt === -1) return { newest, all: page, hasOlder: isFull };
  return { newest, all: [...page, ...shown.all.slice(meetsAt + 1)], hasOlder: shown.hasOlder };
}

/** A history of any length: the newest page is live, and older ones are read when asked for. */
export function usePages<Document extends Identified>(query: Query<Document>): Pages<Document> {
  const { backend } = useServices();
  const pageQuery = { ...query, limit: PAGE_SIZE };
  const live = useLive(querySource(pageQuery));
  const [shown, setShown] = useState<Shown<Document>>({
    newest: undefined,
    all: [],
    hasOlder: false,
  });
  if (shown.newest !== live.data) setShown(withNewest(shown, live.data));

  async function loadOlder(): Promise<void> {
    const oldest = shown.all.at(-1);
    const page = await fetchDocuments(backend, pageQuery, oldest);
    setShown((current) =>
      current.all.at(-1)?.id === oldest?.id
        ? { ...current, all: [...current.all, ...page], hasOlder: page.length === PAGE_SIZE }
        : current,
    );
  }

  return { ...live, data: live.data && shown.all, hasOlder: shown.hasOlder, loadOlder };
}
