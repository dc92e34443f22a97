import {
  envelopeSchema,
  parseCommand,
  type CommandInput,
  type CommandName,
} from '../../../domain/commands';
import { isUpgraded } from '../../../domain/format';
import { parseInput } from '../../../domain/input';
import { Refusal } from '../../../domain/refusal';
import { callerDocuments, loadCaller } from '../core/caller';
import { receiptsPath, writeReceipt } from '../core/receipts';
import { transact, type CommandScope, type Run, type SignIn } from '../core/scope';
import { upgradeHousehold } from '../upgrade/upgradeHousehold';
import { loadBoardCaller } from './boardCaller';
import { handlers } from './handlers';
import { likelyReads } from './likelyReads';
import { wholeInput } from './wholeInput';

const NOT_UPGRADED = Symbol('notUpgraded');

function handle<Name extends CommandName>(
  name: Name,
  scope: CommandScope,
  input: CommandInput<Name>,
): unknown {
  return handlers[name](scope, input);
}

/** Carries out one change to a household, once however often it is sent. */
export async function runCommand(run: Run, data: unknown, signIn: SignIn): Promise<unknown> {
  const { name, clientId, householdId, input: sent, isEdited } = parseInput(envelopeSchema, data);
  const receiptId = `${signIn.uid}_${clientId}`;

  const outcome = await transact(run, async (base) => {
    const { transaction } = base;
    await transaction.preload(
      [receiptsPath(householdId), receiptId],
      ...callerDocuments(signIn, householdId),
      ...likelyReads(householdId, name, sent),
    );
    const acting = signIn.boardOf
      ? await loadBoardCaller(transaction, signIn, { householdId, name, input: sent })
      : await loadCaller(transaction, signIn, householdId);
    const scope = { ...base, ...acting };
    if (!isUpgraded(scope.household)) return NOT_UPGRADED;

    const receipt = await transaction.get(receiptsPath(householdId), receiptId);
    // Returning the first result would let the caller believe that their edit was saved.
    if (receipt && isEdited) throw new Refusal('earlierSaveArrived');
    if (receipt) return receipt.result;

    const input = parseCommand(name, await wholeInput(scope, name, sent));
    const result = (await handle(name, scope, input)) ?? {};
    writeReceipt(scope, householdId, { id: receiptId, callerId: signIn.uid, result });
    return result;
  });
  if (outcome !== NOT_UPGRADED) return outcome;

  // Handlers know only the present format, and the job has not come to this household yet.
  await upgradeHousehold(run, householdId);
  return runCommand(run, data, signIn);
}
