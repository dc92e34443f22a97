import type { Identified, Path } from '../../../domain/paths';
import { startFollowUp, type FollowUp } from './followUps';
import { transactIn, type HouseholdScope, type Run } from './scope';

interface Instalments<Input> extends FollowUp<{ householdId: string; input: Input }> {
  start(scope: HouseholdScope, input: Input): Promise<void>;
}

/**
 * A change that fits in its transaction in all but the largest households. `work` finds what is
 * left and does as much as there is room for. A follow-up repeats it until a commit is not full.
 */
export function inInstalments<Input = null>(
  name: string,
  work: (scope: HouseholdScope, input: Input) => Promise<void>,
): Instalments<Input> {
  const instalments: Instalments<Input> = {
    name,
    async start(scope, input) {
      await work(scope, input);
      if (scope.transaction.isFull)
        startFollowUp(scope, instalments, { householdId: scope.household.id, input });
    },
    finish: (run, { householdId, input }) =>
      transactIn(run, householdId, (scope) => instalments.start(scope, input)),
  };
  return instalments;
}

/** Reads a household's documents afresh and works on each, in as few transactions as hold that. */
export async function transactOnEach<Document extends Identified>(
  run: Run,
  householdId: string,
  path: Path<Document>,
  ids: string[],
  work: (scope: HouseholdScope, document: Document) => Promise<void> | void,
): Promise<void> {
  if (ids.length === 0) return;
  let left: string[] = [];
  await transactIn(run, householdId, async (scope) => {
    const documents = await scope.transaction.getAll(path, ids);
    left = documents.map(({ id }) => id);
    for (const document of scope.transaction.whileThereIsRoom(documents)) {
      await work(scope, document);
      left.shift();
    }
  });
  await transactOnEach(run, householdId, path, left, work);
}
