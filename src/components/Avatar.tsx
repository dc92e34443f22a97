import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { initialOf } from '../../domain/family/initial';
import type { Member } from '../../domain/family/member';
import { avatarFills } from '../theme/palette';

export type Face = Pick<Member, 'displayName' | 'avatarColor' | 'face'>;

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
      {/* A brown bear would be lost on the full colour. */}
      {member.face ? (
        <View className="absolute h-[86%] w-[86%] rounded-full bg-white opacity-75" />
      ) : null}
      <Text
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * (member.face ? 0.55 : 0.44)) }}
        className="font-heavy text-white"
      >
        {member.face ?? initialOf(member.displayName)}
      </Text>
    </View>
  );
}
