import type { ReactNode } from 'react';
import { DeleteButton } from '../../components/DeleteButton';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

export function DeleteAbsenceButton({ absenceId }: { absenceId: string }): ReactNode {
  const deleteAbsence = useCommand('deleteAbsence');
  return (
    <DeleteButton
      label={t('away.delete')}
      question={t('away.deleteTitle')}
      consequence={t('away.deleteText')}
      onDelete={() => deleteAbsence({ absenceId })}
    />
  );
}
