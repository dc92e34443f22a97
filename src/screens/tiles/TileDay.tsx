import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { routineDueNext, stepsLeft } from '../../../domain/chores/steps';
import { SectionLabel } from '../../components/SectionLabel';
import { useNow } from '../../context/ClockContext';
import { useCheerFor } from '../../hooks/chores/useCheerFor';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { t } from '../../i18n/translate';
import { ChoreTile } from './ChoreTile';
import { RoutineTiles } from './RoutineTiles';
import { TILE_GAP, tileSizeFor } from './tileLooks';

interface Props {
  /** One person's. */
  todays: ShownOccurrence[];
  stillToDo: ShownOccurrence[];
  width: number;
}

/** An edit can remove a routine's last open step. It then needs one press, like any chore. */
function hasStepTiles(occurrence: Occurrence): boolean {
  return (isUndone(occurrence) ? stepsLeft(occurrence) : occurrence.steps).length > 0;
}

/** A person's day in pictures, for the board and for a child's own Today. */
export function TileDay({ todays, stillToDo, width }: Props): ReactNode {
  const now = useNow();
  const onTicked = useCheerFor(todays);
  const size = tileSizeFor(width);
  // Nothing folds while a tick can be undone, so no other tile slides under the finger.
  const open =
    todays.find((one) => one.heldTickId && hasStepTiles(one)) ?? routineDueNext(todays, now);

  function renderSection(occurrences: ShownOccurrence[], label?: string): ReactNode {
    const shown = occurrences.filter(({ status }) => status !== 'skipped');
    const routines = shown.filter(hasStepTiles);
    const chores = shown.filter((one) => !hasStepTiles(one));
    return (
      <>
        {label && shown.length > 0 ? <SectionLabel text={label} /> : null}
        {routines.map((routine) => (
          <TileRows key={routine.id}>
            <RoutineTiles
              occurrence={routine}
              size={size}
              onTicked={onTicked}
              isDueNext={routine === open}
            />
          </TileRows>
        ))}
        {routines.length > 0 && chores.length > 0 && <SectionLabel text={t('board.otherChores')} />}
        {chores.length > 0 && (
          <TileRows>
            {chores.map((chore) => (
              <ChoreTile key={chore.id} occurrence={chore} size={size} onTicked={onTicked} />
            ))}
          </TileRows>
        )}
      </>
    );
  }

  return (
    <View style={{ gap: TILE_GAP }}>
      {renderSection(todays.filter(({ isOptional }) => !isOptional))}
      {renderSection(stillToDo, t('today.stillToDo'))}
      {renderSection(
        todays.filter(({ isOptional }) => isOptional),
        t('today.earnExtra'),
      )}
    </View>
  );
}

function TileRows({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={{ gap: TILE_GAP }} className="flex-row flex-wrap">
      {children}
    </View>
  );
}
