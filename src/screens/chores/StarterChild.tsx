import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ageGroups, type AgeGroup } from '../../../domain/chores/starters';
import type { Member } from '../../../domain/family/member';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { t } from '../../i18n/translate';

interface Props {
  child: Member;
  isChosen: boolean;
  age: AgeGroup;
  onToggle(): void;
  onPickAge(age: AgeGroup): void;
}

/** Whether the starters are for this child, and at which age. */
export function StarterChild({ child, isChosen, age, onToggle, onPickAge }: Props): ReactNode {
  const name = child.displayName;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Touch
        role="checkbox"
        label={name}
        aria-checked={isChosen}
        onPress={onToggle}
        className="grow basis-20 flex-row items-center gap-2"
      >
        <Icon
          name={isChosen ? 'check-box' : 'check-box-outline-blank'}
          size={26}
          color={isChosen ? 'accent' : 'soft'}
        />
        <Text
          variant="strong"
          color={isChosen ? 'ink' : 'soft'}
          numberOfLines={2}
          className="flex-1"
        >
          {name}
        </Text>
      </Touch>
      <View className="flex-row rounded-bubble bg-tint">
        {ageGroups.map((group) => {
          const isTheirs = isChosen && group === age;
          const years = t(`chores.ages.${group}`);
          return (
            <Touch
              key={group}
              role="radio"
              label={t('chores.childIsAged', { name, years })}
              aria-checked={isTheirs}
              onPress={() => onPickAge(group)}
              className={`items-center justify-center rounded-bubble px-2.5 ${isTheirs ? 'bg-fill' : 'bg-tint'}`}
            >
              <Text variant="label" color={isTheirs ? 'white' : 'ink'}>
                {years}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}
