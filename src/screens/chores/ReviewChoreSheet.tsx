import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useCommandForm } from '../../hooks/useCommandForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function RejectChoreSheet({ route: { params } }: ScreenProps<'RejectChore'>): ReactNode {
  const form = useCommandForm('reviewChore', { ...params, verdict: 'reject', note: '' as string });
  return (
    <Sheet title={t('chores.rejectTitle')} form={form} submitLabel={t('chores.sendBack')}>
      <TextField
        {...form.bind('note')}
        autoFocus
        kind="paragraph"
        label={t('chores.rejectNote')}
        hint={t('chores.rejectHint')}
      />
    </Sheet>
  );
}
