import {
  getCellText,
  matchesHeading,
  normalizeHeading,
  ROLL_NUMBER_HEADINGS,
} from '../files/columns';
import { isTruncatedRollNumber, normalizeRollNumber } from '../files/rollNumbers';

/** A header row that names itself in one of its cells. */
export type RowCaption = 'maxMarks' | 'co' | 'bloom' | 'label';

/** Matched against `normalizeHeading(text)`. */
const CAPTION_PATTERNS: [RowCaption, RegExp][] = [
  [
    'maxMarks',
    /^(max(imum)?(marks?|score)?(allott?ed|perquestion)?|(marks)?outof|fullmarks?|marksallott?ed|mm)$/,
  ],
  ['co', /^(mapped|related)?(cos?|c0|courseoutcomes?|outcomes?)(no|mapped|mapping|covered)?$/],
  ['bloom', /^((revised)?blooms?(taxonomy)?|rbt|bt|bl|btl|k|cognitive)(levels?)?$/],
  ['label', /^(q|qn|ques|questions?|items?)(no|nos)?$/],
];

const SUMMARY_PATTERN =
  /\b((sub)?totals?|sum|average|avg|mean|median|highest|lowest|min(imum)?|max(imum)?|count|students|present|absent(ees)?|appeared|attempted|pass(ed)?|fail(ed)?|attain\w*|percent\w*|level|target|threshold|sign(ature)?|note|summary)\b|%/i;

/** A word and then more text ("Batch 2"), or a CO in a summary table. */
const PROSE_PATTERN = /[a-z]{4}[ :]|^co ?\d{1,2}$/i;

/** "Roll No / USN" or "University PRN", but not a title such as "Roll numbers 1 to 60". */
const ROLL_NUMBER_MENTION_PATTERN =
  /^\D{0,20}\b(roll ?(no|number)|usn|prn|reg\w*\.? ?(no|number))\b\D{0,20}$/i;

export function isRollNumberHeading(text: string): boolean {
  return matchesHeading(text, ROLL_NUMBER_HEADINGS) || ROLL_NUMBER_MENTION_PATTERN.test(text);
}

export function findRowCaption(row: string[]): RowCaption | undefined {
  const keys = row.map((text) => normalizeHeading(text).replace(/[→↓]/g, ''));
  return CAPTION_PATTERNS.find(([, pattern]) => keys.some((key) => pattern.test(key)))?.[0];
}

export function hasSummaryCaption(texts: string[]): boolean {
  return texts.some((text) => SUMMARY_PATTERN.test(text));
}

/** True when the row's roll number cell holds a roll number, whether or not the course has it. */
export function isStudentRow(
  row: string[],
  rollNumberColumnIndex: number,
  knownRollNumbers: ReadonlySet<string>,
): boolean {
  const text = getCellText(row, rollNumberColumnIndex);
  const rollNumber = normalizeRollNumber(text);
  // A summary such as "Students present, 28" can put a count in the roll number column.
  const precedingText = row.slice(0, rollNumberColumnIndex).find(Boolean) ?? '';
  if (/^\d{1,3}$/.test(text) && hasSummaryCaption([precedingText])) return false;
  if (knownRollNumbers.has(rollNumber) || isTruncatedRollNumber(text)) return true;
  return /^[\w/.-]{1,40}$/.test(rollNumber) && /\d/.test(rollNumber) && !PROSE_PATTERN.test(text);
}
