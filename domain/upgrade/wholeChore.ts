import { placementsOf, type Chore } from '../chores/chore';
import { withLookups } from '../chores/lookups';
import { isUndone, keyOfOccurrence, type Occurrence } from '../chores/occurrence';
import { union } from '../collections';
import { carriedThrough } from './carriedThrough';
import { skipsFor } from './deletedDays';
import {
  inPresentFormat,
  upgradedChore,
  upgradedOccurrence,
  type Format1Chore,
  type Format1Occurrence,
} from './format1';
import { storedRota } from './rota';
import type { Surroundings, Upgrading } from './upgrading';

export interface ChoreUpgrade {
  chore: Chore;
  /** New occurrences, for its deleted days. */
  skips: Occurrence[];
  convert(old: Format1Occurrence): Occurrence;
}

/** Format 1 deleted occurrences, and its lists may still name whose they were. */
function everyoneInvolved({ chore, occurrences }: Upgrading, old: Format1Chore): string[] {
  return union(
    chore.involvedIds,
    occurrences.map(({ assigneeId }) => assigneeId),
    old.deletedDays.flatMap(({ assigneeId }) => assigneeId ?? []),
    old.oneOffOccurrenceIds.map((id) => keyOfOccurrence(id).plannedFor),
  );
}

function toTrack({ chore, occurrences }: Upgrading): Occurrence[] {
  return occurrences.filter(({ kind, plannedDay }) =>
    chore.repeat === 'none' ? kind === 'oneOff' : plannedDay > chore.plannedThrough,
  );
}

/** Adds what no single document can tell. It comes out the same if some are converted already. */
export function upgradeOfChore(
  surroundings: Surroundings,
  old: Format1Chore,
  stored: readonly (Occurrence | Format1Occurrence)[],
): ChoreUpgrade {
  const { household, now } = surroundings;
  const chore = { ...upgradedChore(old), weekStart: household.weekStart };
  const occurrences = stored.map(inPresentFormat);
  const skips = skipsFor({ ...surroundings, chore, occurrences }, old.deletedDays);
  const upgrading = { ...surroundings, chore, occurrences: [...occurrences, ...skips] };
  const { queues, assigneeIds } = storedRota(upgrading);

  function refined(occurrence: Occurrence): Occurrence {
    const slot = {
      carriedThrough: carriedThrough(upgrading, occurrence),
      queueAfter: queues.get(occurrence.id) ?? null,
    };
    return withLookups({ ...occurrence, ...slot }, household.timeZone, now);
  }

  const tracked = toTrack(upgrading).map(refined);
  const hasWorkLeft = tracked.some((one) => isUndone(one) && one.carriedThrough !== null);
  return {
    chore: {
      ...chore,
      assigneeIds,
      involvedIds: everyoneInvolved(upgrading, old),
      trackedIds: tracked.map(({ id }) => id).sort(),
      placements: placementsOf(tracked),
      archived: chore.archived && !hasWorkLeft,
    },
    skips: skips.map(refined),
    convert: (occurrence) => refined(upgradedOccurrence(occurrence)),
  };
}
