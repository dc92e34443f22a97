import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { schemaOf, type CommandInput, type TypedInput } from '../../../domain/commands';
import { fieldsInCommon } from '../../../domain/edits/changes';
import { editBetween, type EditName } from '../../../domain/edits/editRules';
import { isRefusal, Refusal } from '../../../domain/refusal';
import { useCommand } from '../sync/useCommand';
import { useCheckedForm, type Form } from './useCheckedForm';

/**
 * A form for something that others may edit at the same time. It sends only what was changed since
 * it opened on `stored`. With nothing stored, it sends everything and creates one.
 */
export function useEditForm<Name extends EditName, Values extends TypedInput<Name> & FieldValues>(
  name: Name,
  stored: CommandInput<Name> | null,
  initial: Values,
): Form<Values> {
  const send = useCommand(name);
  const lastSaved = useRef<Partial<CommandInput<Name>> | null>(stored);
  // Any of the tries that got no answer may have arrived, so only what they share is known.
  const unanswered = useRef<Partial<CommandInput<Name>> | null>(null);

  async function save(input: CommandInput<Name>): Promise<void> {
    unanswered.current = fieldsInCommon(unanswered.current ?? input, input);
    try {
      await send(
        lastSaved.current
          ? editBetween(name, lastSaved.current, input)
          : (input as TypedInput<Name>),
      );
    } catch (error) {
      if (isRefusal(error, 'earlierSaveArrived')) lastSaved.current = unanswered.current;
      if (error instanceof Refusal) unanswered.current = null;
      throw error;
    }
  }

  return useCheckedForm({ schema: schemaOf(name), initial, onSubmit: save });
}
