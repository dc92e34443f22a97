import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isInChat, type ChatGroup } from '../../../domain/chats/chat';
import { otherFamily, type FamilyLink } from '../../../domain/links/link';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { afterConfirming } from '../../components/confirm';
import { Pill } from '../../components/Pill';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet, SheetContext } from '../../components/Sheet';
import { Hint, Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useRequired } from '../../context/useRequired';
import { findChat, useAuthors, useChatGroups } from '../../hooks/chats/useChatGroups';
import { useActiveLinks } from '../../hooks/family/useLinks';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

interface SideProps {
  group: ChatGroup;
  familyName: string;
  memberIds: string[];
}

function Side({ group, familyName, memberIds }: SideProps): ReactNode {
  const { me } = useFamily();
  const faceOf = useAuthors(group);
  return (
    <View className="gap-2">
      <SectionLabel text={familyName} />
      {memberIds.length === 0 && <Hint className="px-1">{t('chats.nobodyFromFamily')}</Hint>}
      {memberIds.map((id) => (
        <View key={id} className="flex-row items-center gap-3 px-1">
          <Avatar member={faceOf(id)} size={40} />
          <Text variant="strong" className="shrink">
            {faceOf(id).displayName}
          </Text>
          {id === me.id && <Pill tone="accent" text={t('family.you')} />}
        </View>
      ))}
    </View>
  );
}

function Members({ group, link }: { group: ChatGroup; link: FamilyLink }): ReactNode {
  const { household, members } = useFamily();
  const { leave } = useRequired(SheetContext);
  const leaveSharedChat = useCommand('leaveSharedChat');
  const ours = members.filter((member) => isInChat(member, group)).map(({ id }) => id);
  const theirs = group.memberIds.filter((id) => !ours.includes(id));

  function consequence(): string {
    if (group.memberIds.length === 1) return t('chats.leaveDeletesText');
    const isLastHost = group.householdId === household.id && ours.length === 1;
    if (isLastHost) return t('chats.leaveClosesText');
    return t(group.isClosed ? 'common.cannotUndo' : 'chats.leaveText');
  }

  const leaveChat = afterConfirming(
    {
      title: t('chats.leaveTitle', { name: group.name }),
      message: consequence(),
      action: t('family.leaveAction'),
    },
    async () => {
      await leaveSharedChat({ chatHouseholdId: group.householdId, groupId: group.id });
      leave(2);
    },
  );

  return (
    <>
      <Side group={group} familyName={household.name} memberIds={ours} />
      <Side group={group} familyName={otherFamily(link, household.id).name} memberIds={theirs} />
      <Button
        look="danger"
        icon="logout"
        label={t('chats.leave')}
        onPress={leaveChat}
        className="mt-2"
      />
    </>
  );
}

export function ChatMembersSheet({ route: { params } }: ScreenProps<'ChatMembers'>): ReactNode {
  const group = findChat(useChatGroups(), params);
  const link = useActiveLinks().find(({ id }) => id === group?.linkId);
  return (
    <Sheet title={t('chats.whoIsIn')}>
      {group && link ? (
        <Members group={group} link={link} />
      ) : (
        <Hint>{t('chats.noLongerShared')}</Hint>
      )}
    </Sheet>
  );
}
