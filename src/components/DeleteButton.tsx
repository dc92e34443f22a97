import type { ReactNode } from 'react';
import { useRequired } from '../context/useRequired';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { afterConfirming } from './confirm';
import { SheetContext } from './Sheet';

interface Props {
  label: string;
  question: string;
  consequence: string;
  onDelete(): Promise<unknown>;
  /** The screen beneath the sheet is about the same thing, and closes too. */
  closesItsPage?: boolean;
}

/** Deletes what a sheet is about, after a question, and closes that sheet. */
export function DeleteButton({
  label,
  question,
  consequence,
  onDelete,
  closesItsPage,
}: Props): ReactNode {
  const { leave } = useRequired(SheetContext);
  const remove = afterConfirming(
    { title: question, message: consequence, action: t('common.delete') },
    async () => {
      await onDelete();
      leave(closesItsPage ? 2 : 1);
    },
  );
  return <Button look="danger" icon="delete-outline" label={label} onPress={remove} />;
}
