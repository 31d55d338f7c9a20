export const MAX_QUOTED_LENGTH = 60;

/** "1 student", "3 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "A, B and C"; past `maxShownCount`, "A, B and 4 more". */
export function formatList(names: string[], maxShownCount = 5): string {
  const hiddenCount = names.length - maxShownCount;
  const parts = hiddenCount > 0 ? [...names.slice(0, maxShownCount), `${hiddenCount} more`] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

function getNaturalSortKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}

/** Orders "CO2" before "CO10" without `Intl.Collator`, which differs between Hermes builds. */
export function compareNaturally(left: string, right: string): number {
  const leftKey = getNaturalSortKey(left);
  const rightKey = getNaturalSortKey(right);
  if (leftKey === rightKey) return 0;
  return leftKey < rightKey ? -1 : 1;
}

/** Quotes a user's text for a message, shortened so that a huge cell cannot fill the screen. */
export function quoteText(text: string): string {
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}
