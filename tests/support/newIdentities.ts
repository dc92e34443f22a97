import { randomUUID } from 'node:crypto';
import { Person } from '../../dev/stage/person';
import { PASSWORD, type Stage } from '../../dev/stage/stage';

// A stored family is copied under new ids, so that tests share nothing.

export type Identity = Pick<Person, 'id' | 'email' | 'householdId'> &
  Partial<Pick<Person, 'deviceId'>>;

/** Gives a function that replaces these people's ids and addresses, the same way in every text. */
export function renaming(people: Record<string, Identity>) {
  const newIds = new Map<string, string>();
  for (const { id, householdId, email } of Object.values(people)) {
    newIds.set(id, randomUUID()).set(householdId, randomUUID());
    if (email) newIds.set(email, `${randomUUID()}@example.com`);
  }
  return (text: string) =>
    [...newIds].reduce((renamed, [old, fresh]) => renamed.replaceAll(old, fresh), text);
}

/** Those with an address get their account. A child profile gets one by signing in. */
export async function bringOnStage<Name extends string>(
  stage: Stage,
  people: Record<Name, Identity>,
  rename: (text: string) => string,
) {
  const cast = {} as Record<Name, Person>;
  for (const name in people) {
    const { id, email, householdId, deviceId } = people[name];
    cast[name] = new Person(
      stage,
      rename(id),
      email && rename(email),
      rename(householdId),
      deviceId,
    );
  }
  for (const { id: uid, email } of Object.values<Person>(cast))
    if (email)
      await stage.server.auth.createUser({ uid, email, emailVerified: true, password: PASSWORD });
  return cast;
}
