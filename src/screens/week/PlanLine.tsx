import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { Touch } from '../../components/Touch';

interface Props {
  picture: string;
  title: string;
  detail: string;
  onPress: (() => void) | undefined;
}

export function PlanLine({ picture, title, detail, onPress }: Props): ReactNode {
  return (
    <Touch
      label={title}
      aria-valuetext={detail}
      disabled={!onPress}
      onPress={onPress}
      className="shrink grow flex-row items-center gap-3"
    >
      <Tile icon="event" picture={picture} size={40} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="tag" color="soft">
          {detail}
        </Text>
      </View>
    </Touch>
  );
}
