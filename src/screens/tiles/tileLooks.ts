import { isDone, isSentBack, isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import type { IconName } from '../../components/Icon';

export type TileState = 'toDo' | 'sentBack' | 'waiting' | 'done' | 'closed';

interface Look {
  ground: string;
  badge?: { icon: IconName; ground: string };
}

export const tileLooks: Record<TileState, Look> = {
  toDo: { ground: 'bg-shade' },
  sentBack: { ground: 'bg-warning-tint', badge: { icon: 'replay', ground: 'bg-warning' } },
  waiting: { ground: 'bg-success-tint', badge: { icon: 'hourglass-top', ground: 'bg-accent' } },
  done: { ground: 'bg-success-tint', badge: { icon: 'check', ground: 'bg-success' } },
  closed: { ground: 'bg-page', badge: { icon: 'lock', ground: 'bg-soft' } },
};

/** For work that has no picture of its own. */
export const USUAL_PICTURE = '⭐';
export const TILE_GAP = 8;

export function tileStateOf(occurrence: Occurrence): TileState {
  if (isUndone(occurrence)) return isSentBack(occurrence) ? 'sentBack' : 'toDo';
  if (!isDone(occurrence)) return 'closed';
  return occurrence.status === 'submitted' ? 'waiting' : 'done';
}

/** Tiles fill their row, and grow with the room that there is. */
export function tileSizeFor(width: number): number {
  const perRow = Math.max(2, Math.round(width / (width > 600 ? 200 : 112)));
  return Math.floor((width - (perRow - 1) * TILE_GAP) / perRow);
}
