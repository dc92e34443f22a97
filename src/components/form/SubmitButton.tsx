import type { ReactNode } from 'react';
import type { FormStatus } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { Button } from '../Button';
import { ErrorText } from './Field';

interface Props {
  form: FormStatus;
  label: string;
  labelAfterFailure?: string;
}

/** Ends a form that shows its own failures. */
export function SubmitButton({
  form,
  label,
  labelAfterFailure = t('common.tryAgain'),
}: Props): ReactNode {
  return (
    <>
      <ErrorText text={form.failure} />
      <Button
        label={form.failure ? labelAfterFailure : label}
        onPress={form.submit}
        isBusy={form.isSubmitting}
      />
    </>
  );
}
