import { sumBy } from 'es-toolkit';

import { getFontPath, splitTextRuns, type TextRun } from './fonts';
import type { PdfDocument } from './renderPdf';

/** Leaves room for the vowel signs above and below Indic letters. */
const LINE_HEIGHT_RATIO = 1.45;
const BASELINE_RATIO = 1.07;
const DEFAULT_TEXT_COLOR = '#0F172A';

const graphemeSegmenter = new Intl.Segmenter();

/** Lengths are in PDF points. */
export interface TextStyle {
  fontSize: number;
  isBold?: boolean;
  color?: string;
}

export interface TextBox {
  x: number;
  /** The top of the first line. */
  y: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

function selectFont(document: PdfDocument, run: TextRun, style: TextStyle): PdfDocument {
  return document.font(getFontPath(run.script, style.isBold ?? false)).fontSize(style.fontSize);
}

export function getLineHeight({ fontSize }: TextStyle): number {
  return fontSize * LINE_HEIGHT_RATIO;
}

/** The width of `text` on one line. */
export function measureTextWidth(document: PdfDocument, text: string, style: TextStyle): number {
  return sumBy(splitTextRuns(text), (run) =>
    selectFont(document, run, style).widthOfString(run.text),
  );
}

/** Breaks at line feeds and spaces, and between graphemes inside a word wider than `width`. */
export function wrapText(
  document: PdfDocument,
  text: string,
  width: number,
  style: TextStyle,
): string[] {
  const fitsWidth = (line: string): boolean => measureTextWidth(document, line, style) <= width;
  const splitWord = (word: string): string[] =>
    fitsWidth(word) ? [word] : Array.from(graphemeSegmenter.segment(word), (part) => part.segment);

  return text.split(/\r?\n/).flatMap((paragraph) => {
    const lines: string[] = [];
    let line = '';
    for (const word of paragraph.match(/\S+/g) ?? []) {
      splitWord(word).forEach((part, index) => {
        const extendedLine = line !== '' && index === 0 ? `${line} ${part}` : line + part;
        if (line === '' || fitsWidth(extendedLine)) {
          line = extendedLine;
        } else {
          lines.push(line);
          line = part;
        }
      });
    }
    return [...lines, line];
  });
}

export function measureTextHeight(
  document: PdfDocument,
  text: string,
  width: number,
  style: TextStyle,
): number {
  return wrapText(document, text, width, style).length * getLineHeight(style);
}

/** Draws one line without wrapping. The runs share a baseline, whatever their fonts' ascents. */
export function drawLine(
  document: PdfDocument,
  line: string,
  box: TextBox,
  style: TextStyle,
): void {
  const freeWidth = box.width - measureTextWidth(document, line, style);
  const baselineY = box.y + style.fontSize * BASELINE_RATIO;
  let x = box.x + { left: 0, center: freeWidth / 2, right: freeWidth }[box.align ?? 'left'];
  document.fillColor(style.color ?? DEFAULT_TEXT_COLOR);
  for (const run of splitTextRuns(line)) {
    selectFont(document, run, style);
    document.text(run.text, x, baselineY, { lineBreak: false, baseline: 'alphabetic' });
    x += document.widthOfString(run.text);
  }
}

/** Draws wrapped text of mixed scripts and returns its height. It never adds a page. */
export function drawText(
  document: PdfDocument,
  text: string,
  box: TextBox,
  style: TextStyle,
): number {
  const lineHeight = getLineHeight(style);
  const lines = wrapText(document, text, box.width, style);
  lines.forEach((line, index) => {
    drawLine(document, line, { ...box, y: box.y + index * lineHeight }, style);
  });
  return lines.length * lineHeight;
}
