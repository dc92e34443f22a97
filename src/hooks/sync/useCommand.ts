import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { useRef } from 'react';
import type { CommandDraft, CommandName, CommandResult } from '../../../domain/commands';
import { Refusal } from '../../../domain/refusal';
import { useFamily } from '../../context/FamilyContext';
import { useServices } from '../../context/ServicesContext';
import { sendCommand } from '../../data/server/calls';

type Sender<Name extends CommandName> = (input: CommandDraft<Name>) => Promise<CommandResult<Name>>;

interface Unanswered {
  clientId: string;
  firstInput: unknown;
  /** Some try since the first has had other input. */
  isEdited: boolean;
}

/** Keeps one `clientId` until the server answers, so pressing again after a lost reply acts once. */
export function useCommandIn<Name extends CommandName>(
  householdId: string,
  name: Name,
): Sender<Name> {
  const { backend } = useServices();
  const unanswered = useRef<Unanswered | null>(null);

  return async (input) => {
    unanswered.current ??= { clientId: randomUUID(), firstInput: input, isEdited: false };
    if (!isEqual(input, unanswered.current.firstInput)) unanswered.current.isEdited = true;
    const { clientId, isEdited } = unanswered.current;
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
