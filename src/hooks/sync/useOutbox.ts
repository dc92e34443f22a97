import { useCallback, useSyncExternalStore } from 'react';
import { useFamily } from '../../context/FamilyContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useServices } from '../../context/ServicesContext';
import type { Queueable, QueuedCommand } from '../../data/outbox/outbox';

export function useQueuedCommands(): readonly QueuedCommand[] {
  const { outbox } = useMemberData();
  return useSyncExternalStore(outbox.watch, () => outbox.commands);
}

export function useEnqueue(): (...commands: Queueable[]) => void {
  const { outbox } = useMemberData();
  const { now } = useServices();
  const householdId = useFamily().household.id;
  return useCallback(
    (...commands) => outbox.add(householdId, commands, now()),
    [outbox, householdId, now],
  );
}

export function useUnsentCount(): number {
  return useQueuedCommands().filter(({ isAnswered }) => !isAnswered).length;
}
