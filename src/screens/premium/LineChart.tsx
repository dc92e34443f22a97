import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import type { Member } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { usePalette } from '../../context/ThemeContext';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { bodyFont } from '../../theme/fonts';
import { lineColor } from '../../theme/palette';

export interface Series {
  member: Member;
  /** One for each week. Null where there is nothing to show. */
  values: (number | null)[];
}

interface Props {
  title: string;
  weeks: Day[];
  series: Series[];
  /** The top of the vertical axis. */
  top: number;
  format(value: number): string;
}

const WIDTH = 280;
const HEIGHT = 180;
const PLOT = { left: 56, right: WIDTH - 20, top: 10, bottom: HEIGHT - 26 };

/** So that lines differ by more than their colour. */
const DASHES = [undefined, '7 5', '2 5', '10 4 2 4'];

export function LineChart({ title, weeks, series, top, format }: Props): ReactNode {
  const palette = usePalette();
  const xOf = (week: number): number =>
    PLOT.left + ((PLOT.right - PLOT.left) * week) / (weeks.length - 1);
  const yOf = (value: number): number => PLOT.bottom - ((PLOT.bottom - PLOT.top) * value) / top;
  const labelStyle = { fill: palette.soft, fontFamily: bodyFont.fontFamily, fontSize: 12 };
  const lines = series.map(({ member, values }, index) => ({
    member,
    stroke: {
      stroke: lineColor(member.avatarColor, palette),
      strokeWidth: 2.5,
      strokeDasharray: DASHES[index % DASHES.length],
    },
    points: values.flatMap((value, week) =>
      value === null ? [] : [{ x: xOf(week), y: yOf(value) }],
    ),
  }));
  const spoken = series.map(
    ({ member, values }) =>
      `${member.displayName}: ${values.map((value) => (value === null ? t('premium.nothingDue') : format(value))).join(', ')}`,
  );

  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('premium.chartSummary', { title, lines: spoken.join('. ') })}
      >
        <View style={{ aspectRatio: WIDTH / HEIGHT }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {[0, top / 2, top].map((value) => (
              <G key={value}>
                <Line
                  x1={PLOT.left}
                  x2={PLOT.right}
                  y1={yOf(value)}
                  y2={yOf(value)}
                  stroke={palette.shade}
                />
                <SvgText {...labelStyle} x={PLOT.left - 8} y={yOf(value) + 4} textAnchor="end">
                  {format(value)}
                </SvgText>
              </G>
            ))}
            {weeks.map(
              (week, index) =>
                index % 2 === 1 && (
                  <SvgText
                    {...labelStyle}
                    key={week}
                    x={xOf(index)}
                    y={HEIGHT - 6}
                    textAnchor="middle"
                  >
                    {formatDay(week, 'dayAndMonth')}
                  </SvgText>
                ),
            )}
            {lines.map(({ member, stroke, points }) => (
              <G key={member.id}>
                <Polyline
                  {...stroke}
                  fill="none"
                  strokeLinejoin="round"
                  points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                />
                {points.map(({ x, y }) => (
                  <Circle key={x} cx={x} cy={y} r={3.5} fill={stroke.stroke} />
                ))}
              </G>
            ))}
          </Svg>
        </View>
        <Text variant="tag" color="soft" className="text-center">
          {t('premium.weekAxis')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {lines.map(({ member, stroke }) => (
          <View key={member.id} className="max-w-full flex-row items-center gap-2">
            <Svg width={28} height={6}>
              <Line {...stroke} x1={0} x2={28} y1={3} y2={3} />
            </Svg>
            <Text variant="label" className="shrink">
              {member.displayName}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
