import type { PropsWithChildren, ReactNode } from 'react';
import * as v from 'valibot';
import { negated, type Unit } from '../../../domain/wallet/amount';
import { manualEntrySchema } from '../../../domain/wallet/commands';
import { cleanAmount } from '../../../domain/wallet/typedAmount';
import { mainUnit, shownUnits } from '../../../domain/wallet/wallet';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCheckedForm, type Form, type FormStatus } from '../../hooks/forms/useCheckedForm';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { useCommand } from '../../hooks/sync/useCommand';
import { useWallet } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { BalanceSplit } from './BalanceSplit';
import { useDebitQuestion } from './useDebitQuestion';

type Params = ScreenProps<'WalletEntry'>['route']['params'];

/** The amount is typed without a sign, for a debit too. */
const entrySchema = v.pipe(manualEntrySchema, cleanAmount('amount', 'unit', 'aboveZero'));

interface FrameProps extends PropsWithChildren {
  params: Params;
  form: FormStatus & Pick<Form<{ amount: string; unit: Unit }>, 'bind'>;
}

function EntryFrame({ params: { memberId, kind }, form, children }: FrameProps): ReactNode {
  const { household, nameOf } = useFamily();
  const { data: wallet, balances } = useWallet(memberId);
  return (
    <Sheet title={t(`wallet.entryKinds.${kind}`)} form={form}>
      <AmountField
        label={t('wallet.amount')}
        hint={wallet && t('wallet.has', { name: nameOf(memberId), balance: balances.join(' · ') })}
        amount={form.bind('amount')}
        unit={form.bind('unit')}
        offered={wallet && shownUnits(wallet, household.rewardMode)}
      />
      <BalanceSplit memberId={memberId} unit={form.bind('unit').value} />
      {children}
    </Sheet>
  );
}

function Payout({ params, unit }: { params: Params; unit: Unit }): ReactNode {
  const form = useCommandForm('recordPayout', { memberId: params.memberId, unit, amount: '' });
  return (
    <EntryFrame params={params} form={form}>
      <Notice icon="payments" text={t('wallet.payoutText')} />
    </EntryFrame>
  );
}

function ManualEntry({ params, unit }: { params: Params; unit: Unit }): ReactNode {
  const { memberId, kind, correctsId, amount = '', reason = '' } = params;
  const adjustWallet = useCommand('adjustWallet');
  const confirmDebit = useDebitQuestion(memberId);

  const form = useCheckedForm({
    schema: entrySchema,
    initial: { memberId, unit, amount, reason, correctsId },
    confirmFirst: kind === 'debit' ? confirmDebit : undefined,
    onSubmit: (entry) =>
      adjustWallet(
        kind === 'credit' ? entry : { ...entry, amount: negated(entry.amount, entry.unit) },
      ),
  });
  return (
    <EntryFrame params={params} form={form}>
      <TextField {...form.bind('reason')} label={t('wallet.reason')} onSubmit={form.submit} />
    </EntryFrame>
  );
}

export function WalletEntrySheet({ route: { params } }: ScreenProps<'WalletEntry'>): ReactNode {
  const { household } = useFamily();
  const unit = params.unit ?? mainUnit(household.rewardMode);
  return params.kind === 'payout' ? (
    <Payout params={params} unit={unit} />
  ) : (
    <ManualEntry params={params} unit={unit} />
  );
}
