import type { FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { commandSchemas, type CommandDraft, type CommandName } from '../../domain/commands';
import { useCommand } from './useCommand';
import { useForm, type Form } from './useForm';

/** A form whose values are one command's input. */
export function useCommandForm<
  Name extends CommandName,
  Values extends CommandDraft<Name> & FieldValues,
>(name: Name, initial: Values): Form<Values> {
  // Cleaned input is valid input too.
  const schema = commandSchemas[name] as v.GenericSchema<unknown, CommandDraft<Name>>;
  return useForm({ schema, initial, onSubmit: useCommand(name) });
}
