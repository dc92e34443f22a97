import type { ReactNode } from 'react';
import * as v from 'valibot';
import { union } from '../../../domain/collections';
import { idSchema } from '../../../domain/input';
import { itemTextSchema } from '../../../domain/lists/commands';
import { Refusal } from '../../../domain/refusal';
import { Choice } from '../../components/form/Choice';
import { TextField } from '../../components/form/TextField';
import { ItemSuggestions } from '../../components/ItemSuggestions';
import { Pills } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { useHome } from '../../context/HomeContext';
import { useToaster } from '../../context/ToastContext';
import { useBoardLists } from '../../hooks/board/useBoardLists';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useListEditors, useListItems } from '../../hooks/lists/useLists';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

const MOST_ITEMS_SHOWN = 30;

const schema = v.object({ listId: idSchema, text: itemTextSchema });

/** Closes after each item, so that nobody leaves the board covered. */
export function BoardShoppingSheet({ route: { params } }: ScreenProps<'BoardShopping'>): ReactNode {
  const { household } = useHome();
  const { tell } = useToaster();
  const lists = useBoardLists();
  const editorOf = useListEditors();
  const form = useCheckedForm({
    schema,
    initial: { listId: params.listId, text: '' },
    onSubmit({ listId, text }) {
      const list = lists.find(({ id }) => id === listId);
      if (!list) throw new Refusal('listGone');
      editorOf(list).add(text);
      tell(t('board.isOnList', { text, list: list.name }));
    },
  });
  const { data: items = [] } = useListItems({
    id: form.values.listId,
    householdId: household.id,
    type: 'shopping',
  });
  const needed = items.filter(({ done }) => !done).map(({ text }) => text);

  function addSuggested(text: string): void {
    form.bind('text').onChange(text);
    form.submit();
  }

  return (
    <Sheet title={t('board.addShopping')} form={form} submitLabel={t('common.add')}>
      <TextField {...form.bind('text')} autoFocus label={t('lists.item')} onSubmit={form.submit} />
      <ItemSuggestions earlier={items} typed={form.values.text} onPick={addSuggested} />
      {lists.length > 1 && (
        <Choice
          {...form.bind('listId')}
          label={t('board.whichList')}
          options={lists.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <Pills
        lead={t('lists.toGet', { count: needed.length })}
        pills={union(needed)
          .slice(-MOST_ITEMS_SHOWN)
          .map((text) => ({ text }))}
      />
    </Sheet>
  );
}
