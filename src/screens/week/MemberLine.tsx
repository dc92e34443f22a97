import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Member } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Pills, type PillProps } from '../../components/Pill';

export function MemberLine({ member, pills }: { member: Member; pills: PillProps[] }): ReactNode {
  if (pills.length === 0) return null;
  return (
    <View className="flex-row gap-2">
      <Avatar member={member} size={24} />
      <View className="flex-1 justify-center">
        <Pills lead={member.displayName} pills={pills} />
      </View>
    </View>
  );
}
