import { randomUUID } from 'node:crypto';
import { Person } from '../../dev/stage/person';
import { PASSWORD, Stage, type HomeOptions } from '../../dev/stage/stage';
import { allDocumentsIn, eraseProject, newProjectId, storeDocuments } from './emulatorProjects';

type People = Record<string, Person>;

const spareProjectIds: string[] = [];

async function rehearse<Cast extends People>(
  time: Date | null,
  setScene: (stage: Stage) => Promise<Cast>,
) {
  const projectId = spareProjectIds.pop() ?? newProjectId();
  const stage = new Stage(projectId);
  stage.setTime(time);
  const people = await setScene(stage);
  await stage.close();
  const documents = JSON.stringify(await allDocumentsIn(projectId));
  await eraseProject(projectId);
  spareProjectIds.push(projectId);
  return { people, projectId, documents };
}

async function copyOnto(stage: Stage, original: Awaited<ReturnType<typeof rehearse>>) {
  const renamed = new Map([[original.projectId, stage.projectId]]);
  for (const { id, householdId, email } of Object.values(original.people)) {
    renamed.set(id, randomUUID()).set(householdId, randomUUID());
    if (email) renamed.set(email, `${randomUUID()}@example.com`);
  }
  const rename = (text: string) =>
    [...renamed].reduce((result, [old, fresh]) => result.replaceAll(old, fresh), text);

  const people: People = {};
  for (const [name, { id, email, householdId, deviceId }] of Object.entries(original.people))
    people[name] = new Person(
      stage,
      rename(id),
      email && rename(email),
      rename(householdId),
      deviceId,
    );

  await storeDocuments(stage.projectId, JSON.parse(rename(original.documents)));
  for (const { id: uid, email } of Object.values(people))
    if (email)
      await stage.server.auth.createUser({ uid, email, emailVerified: true, password: PASSWORD });
  return people;
}

/**
 * For a scene that hundreds of tests start from. The handlers set it once for each time and
 * options, and every test gets a copy under new ids, in a single commit.
 */
export function copiedScene<Cast extends People>(
  setScene: (stage: Stage, options?: HomeOptions) => Promise<Cast>,
) {
  const originals = new Map<string, ReturnType<typeof rehearse>>();
  return async (stage: Stage, options?: Omit<HomeOptions, 'email'>) => {
    const key = JSON.stringify([stage.fixedTime ?? stage.today, options]);
    if (!originals.has(key))
      originals.set(
        key,
        rehearse(stage.fixedTime, (empty) => setScene(empty, options)),
      );
    return (await copyOnto(stage, await originals.get(key)!)) as Cast;
  };
}
