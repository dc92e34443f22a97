import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Member } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Touch } from '../../components/Touch';
import { t } from '../../i18n/translate';

interface Props {
  people: Member[];
  chosen: Member | undefined;
  onPick(memberId: string): void;
}

export function FaceRow({ people, chosen, onPick }: Props): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap justify-center gap-0.5">
      {people.map((member) => (
        <Touch
          key={member.id}
          role="tab"
          label={t('board.showOnly', { name: member.displayName })}
          aria-selected={member === chosen}
          onPress={() => onPick(member.id)}
          className={`rounded-full border-[3px] p-px ${member === chosen ? 'border-accent' : 'border-page'}`}
        >
          <Avatar member={member} size={people.length > 4 ? 44 : 56} />
        </Touch>
      ))}
    </View>
  );
}
