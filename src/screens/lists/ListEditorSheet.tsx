import type { ReactNode } from 'react';
import type { CommandInput } from '../../../domain/commands';
import { mayEditList } from '../../../domain/lists/list';
import { DeleteButton } from '../../components/DeleteButton';
import { Choice, memberOptions } from '../../components/form/Choice';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import { LinkField } from '../links/LinkField';
import type { ScreenProps } from '../routes';

export function ListEditorSheet({
  navigation,
  route: { params },
}: ScreenProps<'ListEditor'>): ReactNode {
  const { me, members } = useFamily();
  const deleteList = useCommand('deleteList');
  const newId = useNewId();
  const isNew = 'type' in params;
  const draft: CommandInput<'saveList'> = isNew
    ? { listId: newId, type: params.type, name: '', ownerMemberId: me.id, sharedWithLinkId: null }
    : params.draft;
  const form = useEditForm('saveList', isNew ? null : draft, draft);
  const owners = members.filter(({ id }) =>
    mayEditList(me, { householdId: me.householdId, type: 'wish', ownerMemberId: id }),
  );

  function openList(): void {
    navigation.replace('List', { householdId: me.householdId, listId: newId, isNew });
  }

  return (
    <Sheet
      title={isNew ? t('lists.new') : t('lists.edit')}
      form={form}
      onSaved={isNew ? openList : undefined}
    >
      <TextField
        {...form.bind('name')}
        autoFocus={isNew}
        label={t('common.name')}
        onSubmit={form.submit}
      />
      {isNew && draft.type === 'wish' && owners.length > 1 && (
        <Choice
          {...form.bind('ownerMemberId')}
          label={t('lists.whoseWishes')}
          options={memberOptions(owners)}
        />
      )}
      <LinkField
        {...form.bind('sharedWithLinkId')}
        hint={draft.type === 'wish' ? t('lists.shareWishesHint') : t('lists.shareHint')}
      />
      {!isNew && (
        <DeleteButton
          label={t('lists.delete')}
          question={t('common.deleteNamed', { name: draft.name })}
          consequence={t('lists.deleteText')}
          onDelete={() => deleteList({ listId: draft.listId })}
          closesItsPage
        />
      )}
    </Sheet>
  );
}
