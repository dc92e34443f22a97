import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { CommandDraft, CommandName, CommandResult } from '../../../domain/commands';
import { Refusal } from '../../../domain/refusal';
import { useFamily } from '../../context/FamilyContext';
import { useServices } from '../../context/ServicesContext';
import { sendCommand } from '../../data/server/calls';

type Sender<Name extends CommandName> = (input: CommandDraft<Name>) => Promise<CommandResult<Name>>;

/** Keeps one `clientId` until the server answers, so pressing again after a lost reply acts once. */
export function useCommandIn<Name extends CommandName>(
  householdId: string,
  name: Name,
): Sender<Name> {
  const { backend } = useServices();
  const unanswered = useRef<{ clientId: string; inputs: Set<string> } | null>(null);

  return async (input) => {
    unanswered.current ??= { clientId: randomUUID(), inputs: new Set() };
    const { clientId, inputs } = unanswered.current;
    const isEdited = inputs.add(JSON.stringify(input)).size > 1;
    try {
      const result = await sendCommand(backend, { name, input, clientId, householdId, isEdited });
      unanswered.current = null;
      return result;
    } catch (error) {
      if (error instanceof Refusal) unanswered.current = null;
      throw error;
    }
  };
}

export function useCommand<Name extends CommandName>(name: Name): Sender<Name> {
  return useCommandIn(useFamily().household.id, name);
}
