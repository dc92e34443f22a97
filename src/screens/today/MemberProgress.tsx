import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { progressOf } from '../../../domain/chores/tally';
import type { Member } from '../../../domain/family/member';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { useDay } from '../../hooks/chores/useOccurrences';
import { t } from '../../i18n/translate';

interface Props {
  /** The member whom Today is narrowed to, if any. */
  onlyId: string | null;
  onPick(memberId: string | null): void;
}

/** Each member's day, on the greeting card. A tap shows only theirs, and another shows all again. */
export function MemberProgress({ onlyId, onPick }: Props): ReactNode {
  const { members, today } = useFamily();
  const { data: occurrences } = useDay(today);

  function renderMember({ id, displayName: name }: Member): ReactNode {
    const { done, total } = progressOf(
      (occurrences ?? []).filter(({ assigneeId }) => assigneeId === id),
    );
    const isOnly = id === onlyId;
    const color = isOnly ? 'ink' : 'white';
    return (
      <Touch
        key={id}
        role="checkbox"
        label={t('today.onlyFor', { name })}
        aria-checked={isOnly}
        aria-valuetext={total > 0 ? t('today.doneOf', { done, total }) : t('today.nothingFor')}
        onPress={() => onPick(isOnly ? null : id)}
        className={`max-w-44 grow justify-center gap-1 rounded-field px-2.5 py-1.5 ${isOnly ? 'bg-card' : 'bg-veil'}`}
      >
        <View className="flex-row justify-between gap-1.5">
          <Text variant="tag" color={color} numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="tag" color={color}>
            {total > 0 ? `${done}/${total}` : '–'}
          </Text>
        </View>
        <View className={`h-2 overflow-hidden rounded-full ${isOnly ? 'bg-tint' : 'bg-veil'}`}>
          <View
            style={{ width: `${total && (100 * done) / total}%` }}
            className={`h-2 rounded-full ${isOnly ? 'bg-accent' : 'bg-sun'}`}
          />
        </View>
      </Touch>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 6, paddingHorizontal: 14, flexGrow: 1 }}
    >
      {members.map(renderMember)}
    </ScrollView>
  );
}
