import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { tileLooks, type TileState } from './tileLooks';

export function StateBadge({ state, size }: { state: TileState; size: number }): ReactNode {
  const { badge } = tileLooks[state];
  return (
    badge && (
      <View
        style={{ width: size, height: size }}
        className={`items-center justify-center rounded-full ${badge.ground}`}
      >
        <Icon name={badge.icon} size={size * 0.7} color="card" />
      </View>
    )
  );
}
