/** Each has the package `@expo-google-fonts/noto-sans-<script>`. */
const INDIC_SCRIPTS = [
  'Bengali',
  'Devanagari',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
] as const;

/** The `Latin` font also covers Greek, Cyrillic, punctuation and ₹. */
export type Script = 'Latin' | (typeof INDIC_SCRIPTS)[number];

export interface TextRun {
  script: Script;
  text: string;
}

const INDIC_RUN = new RegExp(
  INDIC_SCRIPTS.map(
    // A run keeps its joiners and dandas, which belong to no single script.
    (script) => `(\\p{Script=${script}}[\\p{Script_Extensions=${script}}\\u200C\\u200D]*)`,
  ).join('|'),
  'gu',
);

/** Splits text where the font must change. */
export function splitTextRuns(text: string): TextRun[] {
  const runs: TextRun[] = [];
  let endIndex = 0;
  for (const match of text.matchAll(INDIC_RUN)) {
    const script = INDIC_SCRIPTS.find((_, index) => match[index + 1] !== undefined) ?? 'Latin';
    runs.push({ script: 'Latin', text: text.slice(endIndex, match.index) });
    runs.push({ script, text: match[0] });
    endIndex = match.index + match[0].length;
  }
  runs.push({ script: 'Latin', text: text.slice(endIndex) });
  return runs.filter((run) => run.text !== '');
}

const fontPathByFile = new Map<string, string>();

export function getFontPath(script: Script, isBold: boolean): string {
  const weight = isBold ? '700Bold' : '400Regular';
  const file =
    script === 'Latin'
      ? `@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`
      : `@expo-google-fonts/noto-sans-${script.toLowerCase()}/${weight}/NotoSans${script}_${weight}.ttf`;
  const path = fontPathByFile.get(file) ?? require.resolve(file);
  fontPathByFile.set(file, path);
  return path;
}
