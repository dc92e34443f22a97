import type { Amount } from './amount';

// Making a formatter is slow on Hermes, and a ledger shows many amounts.
const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor(locale: string, currency: string, places?: number): Intl.NumberFormat {
  const key = `${locale} ${currency} ${places}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      ...(places !== undefined && { minimumFractionDigits: places, maximumFractionDigits: places }),
    });
  formatters.set(key, formatter);
  return formatter;
}

/** With the currency's usual places, or with two where fewer would hide a fraction. */
export function formatMoney(amount: Amount, currency: string, locale: string): string {
  const value = Number(amount);
  const usual = formatterFor(locale, currency);
  const hidesFraction =
    !Number.isInteger(value) && (usual.resolvedOptions().maximumFractionDigits ?? 0) < 2;
  return (hidesFraction ? formatterFor(locale, currency, 2) : usual).format(value);
}
