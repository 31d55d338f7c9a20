/** Absorbs binary floating-point error; far below the smallest real difference between marks. */
const TOLERANCE = 1e-9;

/** Marks have at most two decimals, so their sums are exact in hundredths. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Rounds half up, also where the binary value is just below the half (1.005). */
export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale + TOLERANCE) / scale;
}

export function isAtLeast(value: number, minimum: number): boolean {
  return value >= minimum - TOLERANCE;
}

/** Returns null when `total` is 0, so that "no data" is never reported as 0%. */
export function getPercentage(part: number, total: number): number | null {
  return total === 0 ? null : (100 * part) / total;
}

/**
 * Formats a whole percentage. A value below one of `thresholdsPct` that would round up to it is
 * truncated to two decimals instead, so that the text never contradicts the decision.
 */
export function formatPercentage(valuePct: number, thresholdsPct: number[] = []): string {
  const roundedPct = roundTo(valuePct, 0);
  const contradictsDecision = thresholdsPct.some(
    (thresholdPct) => isAtLeast(roundedPct, thresholdPct) !== isAtLeast(valuePct, thresholdPct),
  );
  return `${contradictsDecision ? Math.floor(valuePct * 100 + TOLERANCE) / 100 : roundedPct}%`;
}

/** At most two decimals and no trailing zeros: 7, 7.5, 7.25. */
export function formatMarks(marks: number): string {
  return String(roundTo(marks, 2));
}

/** Parses a non-negative number with at most two decimals; "7,5" is 7.5. Returns null otherwise. */
export function parseMarks(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(normalizedText) ? Number(normalizedText) : null;
}
