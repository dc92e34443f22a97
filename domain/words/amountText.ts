import type { Amount, Unit } from '../wallet/amount';
import { formatMoney } from '../wallet/formatMoney';
import { translatorFor } from './translator';

export interface AmountWithUnit {
  amount: Amount;
  unit: Unit;
  currency: string;
}

export function amountText(
  { amount, unit, currency }: AmountWithUnit,
  locale: string,
  formatPoints: (points: number) => string = String,
): string {
  if (unit === 'money') return formatMoney(amount, currency, locale);
  const t = translatorFor(locale);
  const points = Number(amount);
  return t('wallet.points', { count: Math.abs(points), points: formatPoints(points) });
}
