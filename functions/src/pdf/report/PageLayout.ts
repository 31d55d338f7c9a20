import type { PdfDocument } from '../renderPdf';
import { drawLine, getLineHeight, type TextStyle, wrapText } from '../text';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, left: 42, top: 66, bottom: 785 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.left;

export const COLORS = {
  secondaryText: '#475569',
  rule: '#CBD5E1',
  band: '#F1F5F9',
  header: '#E2E8F0',
  highlight: '#FEF3C7',
};

/** The write position in a document that flows over pages. */
export class PageLayout {
  y = PAGE.top;

  constructor(
    readonly document: PdfDocument,
    readonly brandColor: string,
  ) {}

  get freeHeight(): number {
    return PAGE.bottom - this.y;
  }

  get pageIndex(): number {
    return this.document.bufferedPageRange().count - 1;
  }

  addPage(): void {
    this.document.addPage();
    this.y = PAGE.top;
  }

  /** Starts a new page unless `height` fits on this one. */
  reserveHeight(height: number): void {
    if (height > this.freeHeight) this.addPage();
  }

  writeText(text: string, style: TextStyle, spaceAfter: number): void {
    const lineHeight = getLineHeight(style);
    for (const line of wrapText(this.document, text, CONTENT_WIDTH, style)) {
      this.reserveHeight(lineHeight);
      drawLine(this.document, line, { x: PAGE.left, y: this.y, width: CONTENT_WIDTH }, style);
      this.y += lineHeight;
    }
    this.y += spaceAfter;
  }

  drawRule(y: number, { x = PAGE.left, width = CONTENT_WIDTH, color = COLORS.rule } = {}): void {
    this.document
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke(color);
  }
}
