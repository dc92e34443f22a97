import type { CommandName } from '../../domain/commands';
import type { ErrorReport } from '../../domain/errorReport';
import { SECOND } from '../../domain/time/durations';
import { withTimeout } from '../data/server/timing';

export interface Mishap {
  kind: ErrorReport['kind'];
  error: unknown;
  command?: CommandName;
}

/** Records a fault for us to look into. It never rejects. */
export type ReportError = (mishap: Mishap) => Promise<void>;

const LONGEST_GOODBYE = 2 * SECOND;

/** Reports errors outside rendering. A fatal one ends the app, so its report gets a moment to leave. */
export function reportUncaughtErrors(reportError: ReportError): void {
  const handleAsUsual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const goOn = (): void => handleAsUsual(error, isFatal);
    withTimeout(reportError({ kind: 'crash', error }), LONGEST_GOODBYE).then(goOn, goOn);
  });
}
