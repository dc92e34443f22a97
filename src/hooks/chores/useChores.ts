import type { Chore } from '../../../domain/chores/chore';
import { useFamily } from '../../context/FamilyContext';
import { useLive, type Live } from '../../context/useLive';
import { activeChoresSource, choreSource } from '../../data/resources/chores';

export function useActiveChores(): Live<Chore[]> {
  return useLive(activeChoresSource(useFamily().me));
}

export function useChore(choreId: string | null): Live<Chore | null> {
  const { me } = useFamily();
  return useLive(choreId === null ? null : choreSource(me, choreId));
}
