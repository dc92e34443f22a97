import { memo, type ReactNode } from 'react';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { useHome } from '../../context/HomeContext';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { useTicking } from '../../hooks/chores/useTicking';
import { rewardText } from '../chores/choreWording';
import { PictureTile } from './PictureTile';
import { tileStateOf } from './tileLooks';

export interface WorkProps {
  occurrence: ShownOccurrence;
  size: number;
  onTicked(occurrence: Occurrence): void;
}

export const ChoreTile = memo(function ChoreTile({
  occurrence,
  size,
  onTicked,
}: WorkProps): ReactNode {
  const home = useHome();
  const { tick, undo, takeBack } = useTicking(occurrence, { alwaysHasUndo: true });
  const { title, picture, note, assigneeId, isOptional } = occurrence;

  function tickAndCheer(): void {
    tick?.();
    onTicked(occurrence);
  }

  return (
    <PictureTile
      title={title}
      picture={picture}
      note={note}
      name={home.nameOf(assigneeId)}
      state={tileStateOf(occurrence)}
      size={size}
      reward={isOptional ? rewardText(occurrence, home) : undefined}
      onTick={tick && tickAndCheer}
      onUndo={undo ?? takeBack}
    />
  );
});
