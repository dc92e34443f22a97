import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Member } from '../../../domain/family/member';
import { timeAt } from '../../../domain/time/zones';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { SetAsideNotice } from '../../components/SetAsideNotice';
import { Text } from '../../components/Text';
import { WrongClockNotice } from '../../components/WrongClockNotice';
import { useNow } from '../../context/ClockContext';
import { useHome } from '../../context/HomeContext';
import { useBoardLists } from '../../hooks/board/useBoardLists';
import { formatDay, formatTime } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { PlanStrip } from '../events/PlanStrip';
import { BoardColumn } from './BoardColumn';
import { FaceRow } from './FaceRow';
import { NightShade } from './NightShade';

const GAP = 10;
const MARGIN = 12;
const NARROWEST_COLUMN = 180;

interface LayoutProps {
  people: Member[];
  width: number;
}

/** Side by side if they fit, or else in two rows, which scroll sideways for a very large family. */
function Columns({ people, width }: LayoutProps): ReactNode {
  const widthFor = (count: number): number => Math.floor((width - (count - 1) * GAP) / count);
  const perRow =
    widthFor(people.length) >= NARROWEST_COLUMN ? people.length : Math.ceil(people.length / 2);
  const rows = [people.slice(0, perRow), people.slice(perRow)].filter((row) => row.length > 0);
  return (
    <ScrollView horizontal contentContainerStyle={{ flexDirection: 'column', gap: GAP }}>
      {rows.map((row, index) => (
        <View key={index} style={{ gap: GAP }} className="flex-1 flex-row">
          {row.map((member) => (
            <BoardColumn
              key={member.id}
              member={member}
              width={Math.max(NARROWEST_COLUMN, widthFor(perRow))}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

function OneAtATime({ people, width }: LayoutProps): ReactNode {
  const [chosenId, setChosenId] = useState<string>();
  const chosen = people.find(({ id }) => id === chosenId) ?? people[0];
  return (
    <>
      {people.length > 1 && <FaceRow people={people} chosen={chosen} onPick={setChosenId} />}
      <View className="flex-1 flex-row">
        {people.map((member) => (
          <BoardColumn key={member.id} member={member} width={width} isHidden={member !== chosen} />
        ))}
      </View>
    </>
  );
}

function Header({ isOffline, isTablet }: { isOffline: boolean; isTablet: boolean }): ReactNode {
  const navigation = useNavigation();
  const { household, today } = useHome();
  const [firstList] = useBoardLists();
  const variant = isTablet ? 'title' : 'strong';
  return (
    <View className="flex-row items-center gap-3 pl-2">
      <Text role="heading" variant={variant} numberOfLines={1} className="flex-1">
        {formatDay(today, isTablet ? 'long' : 'short')}
      </Text>
      {isOffline && <Pill tone="warning" icon="cloud-off" text={t('board.offline')} />}
      <Text variant={variant} color="accent">
        {formatTime(timeAt(useNow(), household.timeZone))}
      </Text>
      {firstList && (
        <IconButton
          look="secondary"
          icon="add-shopping-cart"
          label={t('board.addShopping')}
          onPress={() => navigation.navigate('BoardShopping', { listId: firstList.id })}
        />
      )}
      <IconButton
        look="quiet"
        icon="lock-outline"
        label={t('board.leave')}
        onPress={() => navigation.navigate('LeaveBoard')}
      />
    </View>
  );
}

export function BoardScreen({
  people,
  isOffline,
}: {
  people: Member[];
  isOffline: boolean;
}): ReactNode {
  const { today } = useHome();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right - 2 * MARGIN;
  const isTablet = width >= 3 * NARROWEST_COLUMN;
  const Layout = isTablet ? Columns : OneAtATime;
  return (
    <NightShade>
      <View
        style={{
          gap: GAP,
          paddingTop: top + 6,
          paddingBottom: Math.max(bottom, MARGIN),
          paddingLeft: left + MARGIN,
          paddingRight: right + MARGIN,
        }}
        className="flex-1 bg-page"
      >
        <Header isOffline={isOffline} isTablet={isTablet} />
        <PlanStrip day={today} />
        <WrongClockNotice />
        <SetAsideNotice />
        {people.length === 0 ? (
          <EmptyState icon="people" title={t('board.emptyTitle')} text={t('board.emptyText')} />
        ) : (
          <Layout people={people} width={width} />
        )}
      </View>
    </NightShade>
  );
}
