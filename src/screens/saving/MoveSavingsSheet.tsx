import type { ReactNode } from 'react';
import { isPositive, leastOf, negated } from '../../../domain/wallet/amount';
import { missingFrom } from '../../../domain/wallet/goal';
import { priceSchema } from '../../../domain/wallet/typedAmount';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useCommand } from '../../hooks/sync/useCommand';
import { useFree } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { BalanceSplit } from '../wallet/BalanceSplit';

export function MoveSavingsSheet({
  route: {
    params: { memberId, goal, direction },
  },
}: ScreenProps<'MoveSavings'>): ReactNode {
  const { amountText } = useFamily();
  const putAside = useCommand('putAside');
  const { id: goalId, title, unit } = goal;
  const free = useFree(memberId, unit);
  const most = direction === 'putAside' ? leastOf(free, missingFrom(goal)) : goal.saved;
  const form = useCheckedForm({
    schema: priceSchema,
    initial: { amount: '', unit },
    onSubmit: ({ amount }) =>
      putAside({ goalId, amount: direction === 'putAside' ? amount : negated(amount, unit) }),
  });
  const amount = form.bind('amount');

  return (
    <Sheet title={t(`saving.${direction}Named`, { title })} form={form}>
      <BalanceSplit memberId={memberId} unit={unit} />
      <AmountField
        label={t('wallet.amount')}
        amount={amount}
        unit={form.bind('unit')}
        offered={[unit]}
      />
      {isPositive(most) && (
        <Button
          look="secondary"
          label={t('saving.allOfIt', { amount: amountText(most, unit) })}
          onPress={() => amount.onChange(most)}
        />
      )}
    </Sheet>
  );
}
