import type { Household } from '../../../domain/family/household';
import type { Member } from '../../../domain/family/member';
import { useLive, useLiveEach, type Live } from '../../context/useLive';
import { householdSource, membersSource } from '../../data/resources/family';

export function useHousehold(householdId: string | null): Live<Household | null> {
  return useLive(householdId === null ? null : householdSource(householdId));
}

/** Those of them that have loaded. */
export function useHouseholds(householdIds: string[]): Household[] {
  return useLiveEach(householdIds.map(householdSource)).states.flatMap(({ data }) => data ?? []);
}

export function useMembers(householdId: string | null): Live<Member[]> {
  return useLive(householdId === null ? null : membersSource(householdId));
}
