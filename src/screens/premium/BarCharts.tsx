import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Member } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { ROW_FRAME } from '../../components/Row';
import { Hint, Text } from '../../components/Text';
import { useColumn } from '../../components/useColumn';
import { usePalette } from '../../context/ThemeContext';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { chartColor } from '../../theme/palette';
import type { Bar, Series } from './chartSeries';

interface MemberSeries extends Series {
  member: Member;
}

/** What everyone's bars share, so that they can be compared. */
interface Scale {
  top: number;
  weeksAcross: number;
}

const BAR_HEIGHT = 56;
const BASELINE = 2;
/** The screen's and the card's padding, on both sides. */
const MARGINS = 66;
const DIGIT_WIDTH = 7.2;
/** In digits: the width of "100%", and enough for a date under every second bar. */
const NARROWEST_COLUMN = 5;

/** Long amounts and large text put the weeks on two or more rows, so that no value is cut off. */
function useWeeksAcross(bars: Bar[]): number {
  const { width } = useColumn();
  const { fontScale } = useWindowDimensions();
  const longest = Math.max(NARROWEST_COLUMN, ...bars.map(({ label }) => label.length));
  const fitting = (width - MARGINS) / (longest * DIGIT_WIDTH * fontScale);
  return [8, 4, 2].find((count) => count <= fitting) ?? 1;
}

function MemberChart({ series, scale }: { series: MemberSeries; scale: Scale }): ReactNode {
  const palette = usePalette();
  const { member, bars, total } = series;
  const spokenWeeks = bars.map(({ week, spoken }) =>
    t('premium.spokenWeek', { day: formatDay(week, 'dayAndMonth'), value: spoken }),
  );
  const hasRoomForEveryDate = scale.weeksAcross < bars.length;

  function renderBar({ week, value, label }: Bar, index: number): ReactNode {
    // A correction can leave a week below zero.
    const height = Math.round((BAR_HEIGHT * Math.max(0, value)) / scale.top);
    return (
      <View key={week} style={{ width: `${100 / scale.weeksAcross}%` }}>
        <View style={{ height: BAR_HEIGHT - height }} />
        <Text variant="tag" color={value === 0 ? 'soft' : 'ink'} className="-mx-2 text-center">
          {label}
        </Text>
        <Svg width="100%" height={height + BASELINE}>
          <Rect
            x="20%"
            width="60%"
            height={height}
            rx={4}
            fill={chartColor(member.avatarColor, palette)}
          />
          <Rect y={height} width="100%" height={BASELINE} fill={palette.shade} />
        </Svg>
        {(hasRoomForEveryDate || index % 2 === 1) && (
          <Text variant="tag" color="soft" className="-mx-3 pt-1 text-center">
            {formatDay(week, 'dayAndMonth')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View className={`${ROW_FRAME} gap-3 px-3 py-4`}>
      <View accessible role="heading" className="flex-row items-center gap-3 px-1">
        <Avatar member={member} size={40} />
        <View className="flex-1">
          <Text variant="strong">{member.displayName}</Text>
          <Hint>{total}</Hint>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('premium.chartSummary', {
          name: member.displayName,
          weeks: spokenWeeks.join(' '),
        })}
        className="flex-row flex-wrap gap-y-3"
      >
        {bars.map(renderBar)}
      </View>
    </View>
  );
}

/** A chart for each member, so that nobody's figures hide another's. */
export function BarCharts({
  series,
  leastTop,
}: {
  series: MemberSeries[];
  leastTop: number;
}): ReactNode {
  const bars = series.flatMap((one) => one.bars);
  const scale = {
    top: Math.max(leastTop, ...bars.map(({ value }) => value)),
    weeksAcross: useWeeksAcross(bars),
  };
  return series.map((one) => <MemberChart key={one.member.id} series={one} scale={scale} />);
}
