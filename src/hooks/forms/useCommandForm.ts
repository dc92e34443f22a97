import type { FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { commandSchemas, type CommandDraft, type CommandName } from '../../../domain/commands';
import { useCommand } from '../sync/useCommand';
import { useCheckedForm, type Form } from './useCheckedForm';

/** A form whose values are one command's input. */
export function useCommandForm<
  Name extends CommandName,
  Values extends CommandDraft<Name> & FieldValues,
>(name: Name, initial: Values): Form<Values> {
  // Cleaned input is valid input too.
  const schema = commandSchemas[name] as v.GenericSchema<unknown, CommandDraft<Name>>;
  return useCheckedForm({ schema, initial, onSubmit: useCommand(name) });
}
