import type { Amount, Unit } from '../wallet/amount';
import { formatMoney } from '../wallet/formatMoney';
import { tagOf, type Locale } from './locale';
import { translatorFor } from './translator';

export interface AmountWithUnit {
  amount: Amount;
  unit: Unit;
  currency: string;
}

export function amountText(
  { amount, unit, currency }: AmountWithUnit,
  locale: Locale,
  formatPoints: (points: number) => string = new Intl.NumberFormat(tagOf(locale)).format,
): string {
  if (unit === 'money') return formatMoney(amount, currency, tagOf(locale));
  const t = translatorFor(locale.language);
  const points = Number(amount);
  return t('wallet.points', { count: Math.abs(points), points: formatPoints(points) });
}
