import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { suggestedItems } from '../../domain/lists/shoppingMemory';
import { t } from '../i18n/translate';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  earlier: readonly { text: string }[];
  typed: string;
  onPick(text: string): void;
}

/** One line of the earlier items that match what is being typed. */
export function ItemSuggestions({ earlier, typed, onPick }: Props): ReactNode {
  const texts = suggestedItems(earlier, typed);
  if (texts.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 8 }}
    >
      {texts.map((text) => (
        <Touch
          key={text}
          label={t('lists.addNamed', { text })}
          onPress={() => onPick(text)}
          className="max-w-64 flex-row items-center gap-1 rounded-bubble border border-shade bg-tint pl-2.5 pr-4"
        >
          <Icon name="add" size={18} />
          <Text variant="label" numberOfLines={1} className="shrink">
            {text}
          </Text>
        </Touch>
      ))}
    </ScrollView>
  );
}
