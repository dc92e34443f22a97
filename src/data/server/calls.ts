import { FunctionsError, httpsCallable } from 'firebase/functions';
import type {
  AccountCallDraft,
  AccountCallName,
  AccountCallResults,
} from '../../../domain/accounts/calls';
import type { CommandName, CommandResult, Envelope } from '../../../domain/commands';
import type { Charts } from '../../../domain/premium/charts';
import type { PurchaseClaim } from '../../../domain/premium/purchase';
import { Refusal, type RefusalDetails } from '../../../domain/refusal';
import type { ExportKind, ExportPage } from '../../../domain/reports';
import type { Backend } from './backend';
import { PATIENCE, withTimeout } from './timing';

/** Rejects with a `Refusal` when the server said no. After any other error the outcome is unknown. */
async function call<Result>({ functions }: Backend, name: string, data: unknown): Promise<Result> {
  try {
    const callable = httpsCallable<unknown, Result>(functions, name, { timeout: PATIENCE });
    return (await withTimeout(callable(data))).data;
  } catch (error) {
    const details =
      error instanceof FunctionsError ? (error.details as RefusalDetails | undefined) : undefined;
    throw details?.reason ? new Refusal(details.reason, details) : error;
  }
}

export function sendCommand<Name extends CommandName>(
  backend: Backend,
  envelope: Envelope<Name>,
): Promise<CommandResult<Name>> {
  return call(backend, 'command', envelope);
}

export function callAccount<Name extends AccountCallName>(
  backend: Backend,
  name: Name,
  input: AccountCallDraft<Name>,
): Promise<AccountCallResults[Name]> {
  return call(backend, name, input);
}

export function verifyPurchase(backend: Backend, claim: PurchaseClaim): Promise<void> {
  return call(backend, 'verifyPurchase', claim);
}

export function fetchCharts(backend: Backend, householdId: string): Promise<Charts> {
  return call(backend, 'getCharts', { householdId });
}

export async function fetchExport(
  backend: Backend,
  householdId: string,
  kind: ExportKind,
): Promise<string> {
  let csv = '';
  let cursor: ExportPage['cursor'] = null;
  do {
    const page: ExportPage = await call(backend, 'exportHistory', { householdId, kind, cursor });
    csv += page.csv;
    cursor = page.cursor;
  } while (cursor !== null);
  return csv;
}
