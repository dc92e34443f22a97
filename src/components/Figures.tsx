import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  figures: { label: string; values: string[] }[];
  isOnIndigo?: boolean;
}

/** A few labelled figures side by side. */
export function Figures({ figures, isOnIndigo }: Props): ReactNode {
  return (
    <View
      className={`flex-row gap-2 self-stretch ${isOnIndigo ? 'pt-3' : 'rounded-field bg-tint p-3'}`}
    >
      {figures.map(({ label, values }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${values.join(', ')}`}
          className="flex-1 items-center"
        >
          <Text variant="tag" color={isOnIndigo ? 'white' : 'soft'}>
            {label}
          </Text>
          {values.map((value) => (
            <Text
              key={value}
              variant="label"
              color={isOnIndigo ? 'white' : 'ink'}
              className="text-center"
            >
              {value}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
