import type { Person } from '../../dev/stage/person';
import { Stage, type HomeOptions } from '../../dev/stage/stage';
import { allDocumentsIn, eraseProject, newProjectId, storeDocuments } from './emulatorProjects';
import { bringOnStage, renaming } from './newIdentities';
import { remembered } from './remembered';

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
  const rename = renaming(original.people);
  const documents = rename(original.documents).replaceAll(original.projectId, stage.projectId);
  await storeDocuments(stage.projectId, JSON.parse(documents));
  return bringOnStage(stage, original.people, rename);
}

/**
 * For a scene that hundreds of tests start from. The handlers set it once for each time and
 * options, and every test gets a copy under new ids, in a single commit.
 */
export function copiedScene<Cast extends People>(
  setScene: (stage: Stage, options?: HomeOptions) => Promise<Cast>,
) {
  // The day is passed so that a scene on the real clock is set again after midnight.
  const originalAt = remembered((time: Date | null, _day: string, options?: HomeOptions) =>
    rehearse(time, (empty) => setScene(empty, options)),
  );
  return async (stage: Stage, options?: Omit<HomeOptions, 'email'>) =>
    (await copyOnto(stage, await originalAt(stage.fixedTime, stage.today, options))) as Cast;
}
