import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { Hint, Text } from './Text';
import { Tile } from './Tile';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

/** Stands where content is empty, locked or out of reach, and says what to do next. */
export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  return (
    <View className="items-center gap-3 px-5 py-6">
      <Tile icon={icon} size={72} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Hint className="text-center">{text}</Hint>
      {children}
    </View>
  );
}
