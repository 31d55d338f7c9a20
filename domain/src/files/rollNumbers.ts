export const TRUNCATED_ROLL_NUMBER_MESSAGE =
  'The spreadsheet has shortened this roll number. Format the column as Text and enter it again.';

/** The form in which roll numbers are compared. It stays text, so leading zeros survive. */
export function normalizeRollNumber(text: string): string {
  return text.replace(/^'|\s/g, '').toUpperCase();
}

/** Excel saves a long number in a CSV file as 9.17724E+15, which loses its last digits. */
export function isTruncatedRollNumber(text: string): boolean {
  return /^\d([.,]\d+)?E\+\d+$/i.test(text);
}
