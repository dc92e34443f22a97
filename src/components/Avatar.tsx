import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { initialOf } from '../../domain/family/initial';
import type { Member } from '../../domain/family/member';
import { avatarFills } from '../theme/palette';

export type Face = Pick<Member, 'displayName' | 'avatarColor'>;

const NOBODY: Face = { displayName: '?', avatarColor: 'slate' };

export function Avatar({
  member = NOBODY,
  size = 44,
}: {
  member: Face | undefined;
  size?: number;
}): ReactNode {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, backgroundColor: avatarFills[member.avatarColor] }}
      className="items-center justify-center rounded-full"
    >
      <Text
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.44) }}
        className="font-heavy text-white"
      >
        {initialOf(member.displayName)}
      </Text>
    </View>
  );
}
