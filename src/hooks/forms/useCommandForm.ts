import type { FieldValues } from 'react-hook-form';
import { schemaOf, type CommandName, type TypedInput } from '../../../domain/commands';
import type { EditName } from '../../../domain/edits/editRules';
import { useCommand } from '../sync/useCommand';
import { useCheckedForm, type Form } from './useCheckedForm';

/** A form whose values are one command's input. */
export function useCommandForm<
  Name extends Exclude<CommandName, EditName>,
  Values extends TypedInput<Name> & FieldValues,
>(name: Name, initial: Values): Form<Values> {
  const send = useCommand(name);
  // Cleaned input is valid input too.
  return useCheckedForm({
    schema: schemaOf(name),
    initial,
    onSubmit: (input) => send(input as TypedInput<Name>),
  });
}
