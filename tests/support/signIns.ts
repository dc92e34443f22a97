import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import type { Person } from '../../dev/stage/person';
import type { Stage } from '../../dev/stage/stage';
import { claimsOf } from '../../domain/devices/signIn';
import type { SignIn } from '../../functions/src/core/scope';
import { runCommand } from '../../functions/src/dispatch/runCommand';
import { switchProfile } from '../../functions/src/family/switchProfile';
import { outcomeOf } from './outcomes';
import { familyOfFour } from './scenes';

export const PARENT_PIN = '9999';

export function signInFrom({ token }: { token: string }): SignIn {
  const { uid, claims = {} } = decodeJwt<{ uid: string; claims?: object }>(token);
  return { uid, ...claimsOf(claims) };
}

export async function switchTo(
  from: SignIn,
  { stage, householdId, id }: Person,
  pin: string,
  endpointId?: string,
) {
  return signInFrom(
    await switchProfile(stage.run, { householdId, memberId: id, pin, endpointId }, from),
  );
}

export async function familyWithPins(stage: Stage) {
  const family = await familyOfFour(stage);
  for (const parent of [family.jo, family.alex])
    await parent.send('setPin', { memberId: parent.id, pin: PARENT_PIN });
  return family;
}

/** The outcome of a command that every member may send. */
export function actAs(signIn: SignIn, { stage, householdId }: Person) {
  const command = {
    name: 'setNotification',
    input: { kind: 'money', isOn: false },
    householdId,
    clientId: randomUUID(),
  };
  return outcomeOf(runCommand(stage.run, command, signIn));
}
