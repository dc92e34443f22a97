import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { isLastStep, isStepDone, type Step } from '../../../domain/chores/steps';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useHome } from '../../context/HomeContext';
import { useTicking } from '../../hooks/chores/useTicking';
import { t } from '../../i18n/translate';
import { stepCounts } from '../chores/choreWording';
import type { WorkProps } from './ChoreTile';
import { PictureTile } from './PictureTile';
import { StateBadge } from './StateBadge';
import { tileLooks, tileStateOf, USUAL_PICTURE } from './tileLooks';

interface StepProps extends Step {
  name: string;
  size: number;
  isTicked: boolean;
  onChange: ((stepId: string, done: boolean) => void) | undefined;
}

// Its props are plain values, so a step redraws its own tile and no other.
const StepTile = memo(function StepTile({ id, isTicked, onChange, ...tile }: StepProps): ReactNode {
  const toggle = onChange && (() => onChange(id, !isTicked));
  return (
    <PictureTile
      {...tile}
      state={isTicked ? 'done' : 'toDo'}
      onTick={isTicked ? undefined : toggle}
      onUndo={isTicked ? toggle : undefined}
    />
  );
});

/** A bar that folds and unfolds a routine, and a tile for each of its steps. */
export const RoutineTiles = memo(function RoutineTiles({
  occurrence,
  size,
  onTicked,
  isDueNext,
}: WorkProps & { isDueNext: boolean }): ReactNode {
  const { title, picture, note, steps, assigneeId } = occurrence;
  const name = useHome().nameOf(assigneeId);
  const { setStep, undo, takeBack } = useTicking(occurrence, { alwaysHasUndo: true });
  // Folding or unfolding by hand lasts until the routine's turn comes or goes.
  const [folding, setFolding] = useState({ isDueNext, isOpen: isDueNext });
  if (folding.isDueNext !== isDueNext) setFolding({ isDueNext, isOpen: isDueNext });

  const changeStep = useLatestCallback((stepId: string, done: boolean) => {
    setStep?.(stepId, done);
    if (done && isLastStep(occurrence, { stepId, by: assigneeId })) onTicked(occurrence);
  });

  const state = tileStateOf(occurrence);
  const progress = t('today.doneOf', stepCounts(occurrence));
  const revert = undo ?? takeBack;
  return (
    <>
      <View className={`w-full flex-row items-center rounded-field ${tileLooks[state].ground}`}>
        <Touch
          label={t('chores.tickFor', { title, name })}
          aria-expanded={folding.isOpen}
          aria-valuetext={`${progress}, ${t(`board.tileStates.${state}`)}`}
          onPress={() => setFolding({ isDueNext, isOpen: !folding.isOpen })}
          className="flex-1 flex-row items-center gap-2 px-2.5 py-1.5"
        >
          <Text allowFontScaling={false} style={{ fontSize: 26 }}>
            {picture ?? USUAL_PICTURE}
          </Text>
          <View className="flex-1">
            <Text variant={size < 100 ? 'label' : 'strong'} numberOfLines={2}>
              {title}
            </Text>
            <Text variant="tag" color="soft">
              {note ? `“${note}”` : progress}
            </Text>
          </View>
          {state === 'toDo' ? (
            <Icon name={folding.isOpen ? 'expand-less' : 'expand-more'} />
          ) : (
            <StateBadge state={state} size={26} />
          )}
        </Touch>
        {revert && (
          <IconButton
            look="plain"
            icon="undo"
            label={t('board.undoFor', { title, name })}
            onPress={revert}
          />
        )}
      </View>
      {folding.isOpen &&
        steps.map((step) => (
          <StepTile
            key={step.id}
            {...step}
            name={name}
            size={size}
            isTicked={isStepDone(occurrence, step.id)}
            onChange={setStep && changeStep}
          />
        ))}
    </>
  );
});
