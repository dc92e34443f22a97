import type { ReactNode } from 'react';
import type { Unit } from '../../../domain/wallet/amount';
import { Notice } from '../../components/Notice';
import { usePayingIn } from '../../hooks/family/usePayingIn';
import { t } from '../../i18n/translate';

/** Says what goes on paying in a unit that the household is about to stop using. */
export function KeptUnitNotice({ unit }: { unit: Unit }): ReactNode {
  const paying = usePayingIn(unit);
  if (!paying) return <Notice icon="info-outline" text={t('settings.keptUnit.uncounted')} />;
  const sentences = (['chores', 'allowances'] as const)
    .filter((kind) => paying[kind] > 0)
    .map((kind) => t(`settings.keptUnit.${kind}.${unit}`, { count: paying[kind] }));
  return sentences.length > 0 && <Notice icon="info-outline" text={sentences.join('\n')} />;
}
