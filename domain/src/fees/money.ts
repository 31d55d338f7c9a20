import { roundTo } from '../numbers';

export const PAISE_PER_RUPEE = 100;
const PAISE_PER_LAKH = 100_000 * PAISE_PER_RUPEE;
const PAISE_PER_CRORE = 100 * PAISE_PER_LAKH;

const CURRENCY_MARKS = /^(₹|rs\.?|inr)\s*|\s*(\/-|₹|rs\.?|inr)$/gi;
/** Ungrouped, or in Indian or international groups. "7,5" and "1.234" match neither. */
const AMOUNT = /^(\d+|[1-9]\d?(?:,\d\d)*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/** Parses a non-negative amount such as "₹ 1,00,000.50" to paise. Returns null for anything else. */
export function parseRupees(text: string): number | null {
  const [, rupees, decimals = ''] = AMOUNT.exec(text.trim().replace(CURRENCY_MARKS, '')) ?? [];
  if (rupees === undefined) return null;
  const amountPaise = Number(rupees.replace(/,/g, '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(amountPaise) ? amountPaise : null;
}

/** Indian grouping without the symbol, and paise only when there are some: "1,00,000.50". */
export function formatAmount(amountPaise: number): string {
  const digits = String(Math.abs(Math.round(amountPaise))).padStart(3, '0');
  const rupees = digits.slice(0, -2).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
  const decimals = digits.endsWith('00') ? '' : `.${digits.slice(-2)}`;
  return `${amountPaise < 0 ? '-' : ''}${rupees}${decimals}`;
}

/** "₹1,00,000", "₹4,000.30". */
export function formatRupees(amountPaise: number): string {
  return `${amountPaise < 0 ? '-' : ''}₹${formatAmount(Math.abs(amountPaise))}`;
}

/** "₹4.92 Cr" and "₹12.50 L"; an amount below one lakh is written in full. */
export function formatCompactRupees(amountPaise: number): string {
  if (amountPaise < PAISE_PER_LAKH) return formatRupees(amountPaise);
  const lakhs = roundTo(amountPaise / PAISE_PER_LAKH, 2);
  if (lakhs < 100) return `₹${lakhs.toFixed(2)} L`;
  return `₹${roundTo(amountPaise / PAISE_PER_CRORE, 2).toFixed(2)} Cr`;
}

/** For a spreadsheet cell. */
export function toRupees(amountPaise: number): number {
  return amountPaise / PAISE_PER_RUPEE;
}
