import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Binding } from '../hooks/forms/useCheckedForm';
import type { Option } from './form/Choice';
import { Text } from './Text';
import { Touch } from './Touch';

/** Switches between a screen's views. */
export function Segments<Value>({
  value,
  onChange,
  options,
}: Binding<Value> & { options: Option<Value>[] }): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap rounded-bubble border border-edge bg-card p-1"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touch
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            className={`grow items-center justify-center rounded-[18px] px-3 ${isChosen ? 'bg-fill' : 'bg-card'}`}
          >
            <Text variant="label" color={isChosen ? 'white' : 'soft'}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
