import { compareNaturally } from '../text';
import type { ProgrammeOutcome } from './types';

/** POs before PSOs, each in the natural order of their codes. */
export function sortOutcomes(outcomes: ProgrammeOutcome[]): ProgrammeOutcome[] {
  return [...outcomes].sort(
    (left, right) =>
      compareNaturally(left.kind, right.kind) || compareNaturally(left.code, right.code),
  );
}

/** The first unused code of the kind: "PO4", or "PSO1". */
export function getNextOutcomeCode(
  outcomes: ProgrammeOutcome[],
  kind: ProgrammeOutcome['kind'],
): string {
  const usedCodes = new Set(outcomes.map(({ code }) => code));
  let codeNumber = 1;
  while (usedCodes.has(`${kind.toUpperCase()}${codeNumber}`)) codeNumber += 1;
  return `${kind.toUpperCase()}${codeNumber}`;
}
