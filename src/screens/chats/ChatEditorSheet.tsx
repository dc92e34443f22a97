import type { ReactNode } from 'react';
import type { CommandInput } from '../../../domain/commands';
import { isParent } from '../../../domain/family/member';
import { DeleteButton } from '../../components/DeleteButton';
import { memberOptions, MultipleChoice } from '../../components/form/Choice';
import { TextField } from '../../components/form/TextField';
import { Toggle } from '../../components/form/Toggle';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import { LinkField } from '../links/LinkField';
import type { ScreenProps } from '../routes';

export function ChatEditorSheet({ route: { params } }: ScreenProps<'ChatEditor'>): ReactNode {
  const { me, members } = useFamily();
  const deleteChatGroup = useCommand('deleteChatGroup');
  const newDraft: CommandInput<'saveChatGroup'> = {
    groupId: useNewId(),
    name: '',
    memberIds: [],
    linkId: null,
  };
  const draft = params?.draft ?? newDraft;
  const form = useEditForm('saveChatGroup', params?.draft ?? null, {
    ...draft,
    addsNewLinkedParents: false,
  });
  const { linkId, memberIds } = form.values;
  const isForParents = linkId !== null || params?.wasShared;
  // A child who was picked before the chat was shared stays on show, to be taken out.
  const others = members.filter(
    (member) =>
      member.id !== me.id && (!isForParents || isParent(member) || memberIds.includes(member.id)),
  );

  return (
    <Sheet title={params ? t('chats.edit') : t('chats.new')} form={form}>
      <TextField {...form.bind('name')} autoFocus={!params} label={t('common.name')} />
      {!params && <LinkField {...form.bind('linkId')} hint={t('chats.shareHint')} />}
      {others.length > 0 && (
        <MultipleChoice
          {...form.bind('memberIds')}
          label={t('chats.members')}
          options={memberOptions(others)}
        />
      )}
      {params && linkId !== null && (
        <Toggle
          {...form.bind('addsNewLinkedParents')}
          label={t('chats.addTheirParents')}
          hint={t('chats.addTheirParentsHint')}
        />
      )}
      {params && (
        <DeleteButton
          label={t('chats.delete')}
          question={t('common.deleteNamed', { name: draft.name })}
          consequence={t('chats.deleteText')}
          onDelete={() => deleteChatGroup({ groupId: draft.groupId })}
          closesItsPage
        />
      )}
    </Sheet>
  );
}
