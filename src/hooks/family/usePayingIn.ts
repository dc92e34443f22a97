import { pays } from '../../../domain/chores/chore';
import type { Unit } from '../../../domain/wallet/amount';
import { useFamily } from '../../context/FamilyContext';
import { useLiveEach } from '../../context/useLive';
import { allowanceSource } from '../../data/resources/wallet';
import { useActiveChores } from '../chores/useChores';

/** How many active chores and running allowances pay in a unit. Undefined until all have loaded. */
export function usePayingIn(unit: Unit): { chores: number; allowances: number } | undefined {
  const { household, members } = useFamily();
  const chores = useActiveChores().data;
  const allowances = useLiveEach(
    members.map(({ id }) => allowanceSource(household.id, id)),
  ).states.map(({ data }) => data);
  if (!chores || allowances.includes(undefined)) return undefined;
  return {
    chores: chores.filter((chore) => pays(chore, unit)).length,
    allowances: allowances.filter((one) => one?.nextPayday && one.unit === unit).length,
  };
}
