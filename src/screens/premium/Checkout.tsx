import { useState, type ReactNode } from 'react';
import { planPeriods, type PlanId } from '../../../domain/premium/purchase';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choice } from '../../components/form/Choice';
import { LegalLinks } from '../../components/LegalLinks';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { Hint } from '../../components/Text';
import { useCheckout, useStorePlans } from '../../hooks/premium/usePurchases';
import { t } from '../../i18n/translate';

/** The plans and the buy button, which only the owner sees. */
export function Checkout(): ReactNode {
  const plans = useStorePlans();
  const { report, buy, restore } = useCheckout();
  const [chosenId, setChosenId] = useState<PlanId>();
  // Prices from the cache may be out of date, so they are not offered.
  const offered = plans.status === 'fresh' ? (plans.data ?? []) : [];
  const planId = chosenId ?? offered[0]?.id;

  return (
    <>
      {report && (
        <Notice
          tone={report.isProblem ? 'danger' : 'accent'}
          icon={report.isProblem ? 'error' : 'info'}
          text={report.text}
        />
      )}
      {planId ? (
        <Card>
          <Choice
            value={planId}
            onChange={setChosenId}
            label={t('premium.pickPlan')}
            options={offered.map(({ id, price }) => ({
              value: id,
              label: t(`premium.periods.${planPeriods[id]}`, { price }),
            }))}
          />
          <Button label={t('premium.buy')} onPress={() => buy(planId)} />
          <Hint>{t('premium.renewalTerms')}</Hint>
        </Card>
      ) : (
        <Pending live={{ ...plans, status: plans.status === 'loading' ? 'loading' : 'failed' }} />
      )}
      <Button look="plain" label={t('premium.restore')} onPress={restore} />
      <LegalLinks />
    </>
  );
}
