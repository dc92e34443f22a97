import type { ReactNode } from 'react';
import { View } from 'react-native';
import { progressOf, shareDone } from '../../../domain/chores/tally';
import type { Member } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Gradient } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { BoardDay } from '../../hooks/board/useBoardDay';
import { formatNumber } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { avatarFills } from '../../theme/palette';

interface Props {
  member: Member;
  day: BoardDay | undefined;
  isNarrow: boolean;
}

/** A person's face, streak and progress, on their own colour. */
export function ColumnHeading({ member, day, isNarrow }: Props): ReactNode {
  const { todays = [], streak = 0 } = day ?? {};
  const { done, total } = progressOf(todays);
  return (
    <Gradient
      from={avatarFills[member.avatarColor]}
      className={`gap-2 ${isNarrow ? 'p-2.5' : 'px-4 py-3'}`}
    >
      <View className="flex-row items-center gap-2">
        <View className="rounded-full border-2 border-white">
          <Avatar member={member} size={isNarrow ? 40 : 52} />
        </View>
        <View className="flex-1">
          <Text
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            color="white"
            numberOfLines={1}
          >
            {member.displayName}
          </Text>
          <View className="flex-row items-center justify-between">
            <Text variant="label" color="white">
              {total > 0 ? t('today.doneOf', { done, total }) : '–'}
            </Text>
            {streak > 0 && (
              <View accessible aria-label={t('today.streak', { count: streak })}>
                <Pill tone="warning" icon="local-fire-department" text={formatNumber(streak)} />
              </View>
            )}
          </View>
        </View>
      </View>
      <View className="h-2.5 overflow-hidden rounded-full bg-veil">
        <View
          style={{ width: `${100 * shareDone(todays)}%` }}
          className="h-2.5 rounded-full bg-sun"
        />
      </View>
    </Gradient>
  );
}
