import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isAway } from '../../../domain/chores/absence';
import type { Member } from '../../../domain/family/member';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { useHome } from '../../context/HomeContext';
import { useBoardDay } from '../../hooks/board/useBoardDay';
import { t } from '../../i18n/translate';
import { TileDay } from '../tiles/TileDay';
import { ColumnHeading } from './ColumnHeading';

interface Props {
  member: Member;
  width: number;
  /** It still loads, so that any face can be picked offline. */
  isHidden?: boolean;
}

export function BoardColumn({ member, width, isHidden }: Props): ReactNode {
  const { household, today } = useHome();
  const live = useBoardDay(member);
  if (isHidden) return null;

  const { data: day } = live;
  const isNarrow = width < 240;
  const padding = isNarrow ? 8 : 12;
  const isEmpty =
    day?.stillToDo.length === 0 && day.todays.every(({ status }) => status === 'skipped');
  const isAwayToday = isAway(household.absences, member.id, today);
  return (
    <View style={{ width }} className="overflow-hidden rounded-card bg-card">
      <ColumnHeading member={member} day={day} isNarrow={isNarrow} />
      {/* Each day starts at the top. */}
      <ScrollView key={today} style={{ flex: 1 }} contentContainerStyle={{ padding }}>
        {day ? <TileDay {...day} width={width - 2 * padding} /> : <Pending live={live} />}
        {isEmpty && (
          <EmptyState
            icon={isAwayToday ? 'luggage' : 'wb-sunny'}
            title={t(isAwayToday ? 'board.away' : 'board.nothingToday')}
            text=""
          />
        )}
      </ScrollView>
    </View>
  );
}
