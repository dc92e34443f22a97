import type { ReactNode } from 'react';
import { checkInput } from '../../../domain/input';
import { isZero } from '../../../domain/wallet/amount';
import { percentSchema } from '../../../domain/wallet/interest';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { useNextInterest } from './useNextInterest';

export function InterestEditorSheet({
  route: {
    params: { memberId, percent },
  },
}: ScreenProps<'InterestEditor'>): ReactNode {
  const form = useCommandForm('setInterest', { memberId, percent: isZero(percent) ? '' : percent });
  const typed = checkInput(percentSchema, form.values.percent);
  const rate = 'output' in typed ? typed.output : '0';
  const next = useNextInterest(memberId, rate);
  return (
    <Sheet title={t('wallet.ledgerKinds.interest')} form={form}>
      <TextField
        {...form.bind('percent')}
        kind="decimal"
        label={t('saving.percentAMonth')}
        hint={t('saving.interestHint')}
        onSubmit={form.submit}
      />
      {!isZero(rate) && <Notice icon="trending-up" text={next} />}
    </Sheet>
  );
}
