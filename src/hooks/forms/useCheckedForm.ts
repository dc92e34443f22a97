import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch, type FieldValues, type Resolver } from 'react-hook-form';
import type * as v from 'valibot';
import { checkInput } from '../../../domain/input';
import { Refusal, type Reason } from '../../../domain/refusal';
import { useToaster } from '../../context/ToastContext';
import { problemText } from '../../i18n/problemText';
import { useAction } from '../ui/useAction';

const PAYWALL_REASONS: Reason[] = ['freeChoreLimit', 'freeListLimit', 'premiumNeeded'];

/** What a field needs in order to show and change one value. */
export interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface FormStatus {
  submit(): void;
  isSubmitting: boolean;
  isSaved: boolean;
  isDirty: boolean;
  hasFieldErrors: boolean;
  /** Why the last try failed, if no single field is to blame. */
  failure: string | undefined;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  bind<Name extends keyof Values & string>(name: Name): Binding<Values[Name]>;
}

interface FormOptions<Values, Output> {
  schema: v.GenericSchema<unknown, Output>;
  initial: Values;
  /** Asked once the input is clean. On false, nothing is submitted and the form stays as it is. */
  confirmFirst?(output: Output): Promise<boolean>;
  onSubmit(output: Output): unknown;
  /** The form shows `failure` itself, in place of a toast. */
  showsFailure?: boolean;
}

function resolverFor<Output>(
  schema: v.GenericSchema<unknown, Output>,
): Resolver<FieldValues, unknown, { output: Output }> {
  return (values) => {
    const checked = checkInput(schema, values);
    if ('output' in checked) return { values: checked, errors: {} };
    const errors = checked.refusals.map((refusal) => [
      refusal.details.field,
      { type: 'input', message: problemText(refusal) },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}

/** A form checked by a schema that the server shares. No failure clears what was typed. */
export function useCheckedForm<Values extends FieldValues, Output>(
  options: FormOptions<Values, Output>,
): Form<Values> {
  const { schema, initial, confirmFirst, onSubmit, showsFailure } = options;
  const [isSaved, setIsSaved] = useState(false);
  const navigation = useNavigation();
  const { complain } = useToaster();
  const form = useForm<FieldValues, unknown, { output: Output }>({
    defaultValues: initial,
    resolver: resolverFor(schema),
  });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isDirty, isSubmitted } = form.formState;
  const { root, ...fieldErrors } = errors;

  function showFailure(error: unknown): void {
    const message = problemText(error);
    const details = error instanceof Refusal ? error.details : null;
    if (details?.field && details.field in initial)
      return form.setError(details.field, { message });
    form.setError('root', { message });
    if (details && PAYWALL_REASONS.includes(details.reason))
      navigation.navigate('Paywall', { reason: details.reason, explanation: message });
    else if (!showsFailure) complain(error);
  }

  const submitting = useAction(
    form.handleSubmit(async ({ output }) => {
      if (confirmFirst && !(await confirmFirst(output))) return;
      try {
        await onSubmit(output);
        setIsSaved(true);
      } catch (error) {
        showFailure(error);
      }
    }),
  );

  return {
    values,
    bind: (name) => ({
      value: values[name],
      onChange: (value) =>
        form.setValue<string>(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
      error: errors[name]?.message?.toString(),
    }),
    submit: () => submitting.run(),
    isSubmitting: submitting.isRunning,
    isSaved,
    isDirty,
    hasFieldErrors: Object.keys(fieldErrors).length > 0,
    failure: root?.message,
  };
}
