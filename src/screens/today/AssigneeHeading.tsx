import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { progressOf } from '../../../domain/chores/tally';
import { isParent, type Member } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useStreak } from '../../hooks/chores/useStreak';
import { t } from '../../i18n/translate';

function StreakPill({ member }: { member: Member }): ReactNode {
  const count = useStreak(member) ?? 0;
  return (
    count > 0 && (
      <Pill tone="warning" icon="local-fire-department" text={t('today.streak', { count })} />
    )
  );
}

export function AssigneeHeading({
  member,
  occurrences,
}: {
  member: Member;
  occurrences: Occurrence[];
}): ReactNode {
  const { done, total } = progressOf(occurrences);
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-1 pt-1">
      <Avatar member={member} size={24} />
      <Text role="heading" variant="strong" className="min-w-16 flex-1">
        {member.displayName}
      </Text>
      {!isParent(member) && <StreakPill member={member} />}
      {total > 0 && (
        <Text variant="label" color="soft">
          {t('today.doneOf', { done, total })}
        </Text>
      )}
    </View>
  );
}
