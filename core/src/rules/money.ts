import { z } from 'zod';
import { because } from '../fields';
import type { Language } from '../translate';

/** A positive decimal, kept as text so that it stays exact. "1,000" is ambiguous and is refused. */
export const decimalAmount = z
  .string()
  .max(20)
  .overwrite((value) =>
    value
      .normalize('NFKC')
      .replace(/\s/g, '')
      .replace(/,(?=\d{1,2}$)/, '.'),
  )
  .refine(
    (value) => /^\d{1,9}(\.\d{1,3})?$/.test(value) && Number(value) > 0,
    because('approvals.badAmount'),
  )
  .meta({ examples: ['12.50'] });

export const getCurrencyDigits = (currency: string): number =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits!;

/** Returns null if `amount` has more significant decimals than `currency` has. */
export function toMinorUnits(amount: string, currency: string): number | null {
  const digitCount = getCurrencyDigits(currency);
  const [whole, fraction = ''] = amount.split('.');
  const decimals = fraction.replace(/0+$/, '');
  return decimals.length > digitCount ? null : Number(whole + decimals.padEnd(digitCount, '0'));
}

export const toMajorUnits = (amountMinor: number, currency: string): number =>
  amountMinor / 10 ** getCurrencyDigits(currency);

export const formatMoney = (amountMinor: number, currency: string, language: Language): string =>
  new Intl.NumberFormat(language, { style: 'currency', currency }).format(
    toMajorUnits(amountMinor, currency),
  );

export const currencyCode = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .meta({ examples: ['EUR'] });
