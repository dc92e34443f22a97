import type { ReactNode } from 'react';
import type { FormStatus } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { Button } from '../Button';
import { ErrorText } from './Field';

/** Ends a form that shows its own failures. */
export function SubmitButton({ form, label }: { form: FormStatus; label: string }): ReactNode {
  return (
    <>
      <ErrorText text={form.failure} />
      <Button
        label={form.failure ? t('common.tryAgain') : label}
        onPress={form.submit}
        isBusy={form.isSubmitting}
      />
    </>
  );
}
