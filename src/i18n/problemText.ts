import { Refusal } from '../../domain/refusal';
import { ServerFault } from '../../domain/serverFault';
import { formatNumber } from './format';
import { t } from './translate';

/** What to tell a person about a failed action. */
export function problemText(error: unknown): string {
  if (error instanceof ServerFault) return t('problems.serverFault');
  if (!(error instanceof Refusal)) return t('problems.noAnswer');
  const { reason, limit, minutes, name, subject } = error.details;
  const problem = t(`problems.${reason}`, {
    name,
    limit: formatNumber(limit ?? 0),
    ...(minutes !== undefined && { count: minutes }),
    // A newer server may know a reason that this app does not.
    defaultValue: t('problems.notPermitted'),
  });
  return subject ? t('problems.about', { subject, problem }) : problem;
}
