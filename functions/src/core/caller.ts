import type { Device } from '../../../domain/devices/device';
import { isOutdated, mayActAs } from '../../../domain/devices/signIn';
import type { Household, User } from '../../../domain/family/household';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import type { DocumentKey, Transaction } from '../database/transaction';
import type { CommandScope, SignIn } from './scope';

type Reader = Pick<Transaction, 'get'>;

/** What `loadCaller` reads, for a caller that fetches other documents in the same round trip. */
export function callerDocuments({ uid, deviceId }: SignIn, householdId: string): DocumentKey[] {
  const device: DocumentKey[] = deviceId === null ? [] : [[paths.devices(householdId), deviceId]];
  return [[paths.households, householdId], [paths.members(householdId), uid], ...device];
}

/** Works out which member a sign-in acts as, and refuses anyone else. */
export async function loadCaller(
  reader: Reader,
  signIn: SignIn,
  householdId: string,
): Promise<Pick<CommandScope, 'household' | 'caller'>> {
  const [household, caller, device] = await Promise.all([
    reader.get(paths.households, householdId),
    reader.get(paths.members(householdId), signIn.uid),
    signIn.deviceId === null ? null : reader.get(paths.devices(householdId), signIn.deviceId),
  ]);
  if (!household || !caller?.active) throw new Refusal('notMember');
  if (!mayActAs(caller, signIn, device)) throw new Refusal('signInEnded');
  return { household, caller };
}

/** Null for an account that has never joined a household. */
export async function loadAccount(reader: Reader, uid: string): Promise<User | null> {
  const user = await reader.get(paths.users, uid);
  // A child profile is no account, even if someone attaches an address to its sign-in.
  permit(user?.email !== null);
  return user;
}

/** For calls outside a household. Refuses a board, a child profile and a sign-in that has ended. */
export async function loadOwnAccount(reader: Reader, signIn: SignIn): Promise<User | null> {
  permit(!signIn.boardOf);
  const user = await loadAccount(reader, signIn.uid);
  if (user && isOutdated(signIn, user)) throw new Refusal('signInEnded');
  return user;
}

/** Refuses any sign-in but a board of this household whose record still exists. */
export async function loadBoard(
  reader: Reader,
  { boardOf, deviceId }: SignIn,
  householdId: string,
): Promise<{ household: Household; device: Device }> {
  if (boardOf !== householdId || deviceId === null) throw new Refusal('notMember');
  const household = await reader.get(paths.households, householdId);
  const device = await reader.get(paths.devices(householdId), deviceId);
  if (!household || !device) throw new Refusal('signInEnded');
  return { household, device };
}
