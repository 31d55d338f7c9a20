import { toRupees } from '@sopan/domain/fees/money';
import { toCurrency } from 'to-words/en-IN';

/** "Four Thousand Rupees And Thirty Paise Only", in lakhs and crores. */
export function formatAmountInWords(amountPaise: number): string {
  return toCurrency(toRupees(amountPaise).toFixed(2));
}
