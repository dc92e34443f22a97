import { logger } from 'firebase-functions/logger';
import { errorReportSchema } from '../../../domain/errorReport';
import { parseInput } from '../../../domain/input';
import { limits } from '../../../domain/limits';
import { HOUR } from '../../../domain/time/durations';
import { checkRateLimits } from '../core/rateLimit';
import { transact, type Run } from '../core/scope';

/** A crash can come before any sign-in, so reports are counted by network address. */
export async function reportError(run: Run, data: unknown, networkAddress: string): Promise<void> {
  const report = parseInput(errorReportSchema, data);
  await transact(run, async (scope) => {
    const reports = await checkRateLimits(scope, {
      who: networkAddress,
      limit: limits.errorReportsPerHour,
      per: HOUR,
      reason: 'tooManyErrorReports',
    });
    reports.count();
  });
  logger.error('The app reported an error', report);
}
