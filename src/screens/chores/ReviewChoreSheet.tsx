import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function ReviewChoreSheet({ route: { params } }: ScreenProps<'ReviewChore'>): ReactNode {
  const form = useCommandForm('reviewChore', { ...params, note: '' });
  const wording =
    params.verdict === 'approve'
      ? {
          title: t('chores.approveTitle'),
          submitLabel: t('chores.approve'),
          label: t('chores.approveNote'),
        }
      : {
          title: t('chores.rejectTitle'),
          submitLabel: t('chores.sendBack'),
          label: t('chores.rejectNote'),
          hint: t('chores.rejectHint'),
        };
  return (
    <Sheet title={wording.title} form={form} submitLabel={wording.submitLabel}>
      <TextField
        {...form.bind('note')}
        autoFocus
        kind="paragraph"
        label={wording.label}
        hint={wording.hint}
      />
    </Sheet>
  );
}
