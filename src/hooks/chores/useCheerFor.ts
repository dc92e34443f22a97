import useLatestCallback from 'use-latest-callback';
import { isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { useCheer } from '../../context/CheerContext';
import { useHome } from '../../context/HomeContext';
import { t } from '../../i18n/translate';

/** Gives a function to call at a tick. The lark cheers if that finishes a routine or a day. */
export function useCheerFor(todays: readonly Occurrence[]): (ticked: Occurrence) => void {
  const { nameOf } = useHome();
  const cheer = useCheer();
  return useLatestCallback(({ id, assigneeId, steps }: Occurrence) => {
    const name = nameOf(assigneeId);
    const left = todays.filter(
      (one) => one.assigneeId === assigneeId && isUndone(one) && !one.isOptional,
    );
    if (left.length === 1 && left[0]?.id === id) cheer(t('board.dayDone', { name }));
    else if (steps.length > 0) cheer(t('board.routineDone', { name }));
  });
}
