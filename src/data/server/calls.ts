import isEqual from 'fast-deep-equal';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import type {
  AccountCallDraft,
  AccountCallName,
  AccountCallResults,
} from '../../../domain/accounts/calls';
import type { CommandName, CommandResult, Envelope } from '../../../domain/commands';
import { Refusal, type RefusalDetails } from '../../../domain/refusal';
import { ServerFault, serverFaultDetails } from '../../../domain/serverFault';
import type { Backend } from './backend';
import { PATIENCE, Timeout, withTimeout } from './timing';

/** Rejects with a `Refusal` when the server said no. After any other error the outcome is unknown. */
export async function call<Result>(
  { functions }: Backend,
  name: string,
  data: unknown,
): Promise<Result> {
  try {
    const callable = httpsCallable<unknown, Result>(functions, name, { timeout: PATIENCE });
    return (await withTimeout(callable(data))).data;
  } catch (error) {
    if (!(error instanceof FunctionsError)) throw error;
    if (error.code === 'functions/deadline-exceeded') throw new Timeout();
    if (isEqual(error.details, serverFaultDetails)) throw new ServerFault();
    const details = error.details as RefusalDetails | undefined;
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
