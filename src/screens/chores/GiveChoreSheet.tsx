import type { ReactNode } from 'react';
import { Choice, memberOptions } from '../../components/form/Choice';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function GiveChoreSheet({ route: { params } }: ScreenProps<'GiveChore'>): ReactNode {
  const others = useFamily().members.filter(({ id }) => id !== params.assigneeId);
  const form = useCommandForm('reassignOccurrence', {
    ...params,
    assigneeId: others[0]?.id ?? params.assigneeId,
  });

  return (
    <Sheet title={t('chores.giveTitle')} form={form} submitLabel={t('chores.giveAction')}>
      <Choice
        {...form.bind('assigneeId')}
        label={t('chores.who')}
        hint={t('chores.giveHint')}
        options={memberOptions(others)}
      />
    </Sheet>
  );
}
