import { useCallback, useSyncExternalStore } from 'react';
import { useHome } from '../../context/HomeContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useServices } from '../../context/ServicesContext';
import { isSetAside, isUnsent, type Queueable, type QueuedCommand } from '../../data/outbox/queued';

export function useQueuedCommands(): readonly QueuedCommand[] {
  const { outbox } = useMemberData();
  return useSyncExternalStore(outbox.watch, () => outbox.commands);
}

export function useEnqueue(): (...commands: Queueable[]) => void {
  const { outbox } = useMemberData();
  const { now } = useServices();
  const householdId = useHome().household.id;
  return useCallback(
    (...commands) => outbox.add(householdId, commands, now()),
    [outbox, householdId, now],
  );
}

export function useUnsentCount(): number {
  return useQueuedCommands().filter(isUnsent).length;
}

interface SetAside {
  commands: QueuedCommand[];
  retry(): void;
  discard(): void;
}

/** The commands that the server keeps failing. */
export function useSetAside(): SetAside {
  const { outbox } = useMemberData();
  const commands = useQueuedCommands().filter(isSetAside);
  return { commands, retry: () => outbox.retrySetAside(), discard: () => outbox.discardSetAside() };
}
