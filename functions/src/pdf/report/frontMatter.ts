import { drawLogo } from '../logo';
import { drawLine, drawText, type TextStyle, wrapText } from '../text';
import { COLORS, CONTENT_WIDTH, PAGE, type PageLayout } from './PageLayout';
import type { Report } from './types';

const LOGO_SIZE = 84;
const COVER_INSET = 40;
const FACT_LABEL_WIDTH = 100;
const SIGNATURE_Y = 760;
const CONTENTS_LABEL_WIDTH = 78;
const CONTENTS_ROW_HEIGHT = 27;
const MARGIN_STYLE = { fontSize: 7.5, color: COLORS.secondaryText };

export interface ContentsEntry {
  label: string;
  title: string;
  pageNumber: number;
  destinationName: string;
}

export function drawCover(layout: PageLayout, report: Report): void {
  const { document, brandColor } = layout;
  const x = PAGE.left + COVER_INSET;
  const width = CONTENT_WIDTH - 2 * COVER_INSET;
  document.rect(0, 0, PAGE.width, 14).fill(brandColor);
  drawLogo(document, report.branding, { x: (PAGE.width - LOGO_SIZE) / 2, y: 80, size: LOGO_SIZE });

  let y = 184;
  const writeCentered = (text: string, style: TextStyle, spaceAfter: number): void => {
    y += drawText(document, text, { x, y, width, align: 'center' }, style) + spaceAfter;
  };
  writeCentered(report.institutionName, { fontSize: 19, isBold: true }, 26);
  document.rect(PAGE.width / 2 - 24, y, 48, 2.5).fill(brandColor);
  y += 28;
  writeCentered(report.title, { fontSize: 25, isBold: true }, 10);
  writeCentered(report.subject, { fontSize: 14 }, 2);
  writeCentered(report.period, { fontSize: 14, color: COLORS.secondaryText }, 40);

  for (const [label, value] of report.coverFacts) {
    layout.drawRule(y, { x, width });
    y += 6;
    drawLine(document, label, { x, y, width }, { fontSize: 9, color: COLORS.secondaryText });
    const valueBox = { x: x + FACT_LABEL_WIDTH, y, width: width - FACT_LABEL_WIDTH };
    y += drawText(document, value, valueBox, { fontSize: 9 }) + 6;
  }
  layout.drawRule(y, { x, width });

  const slotWidth = width / report.signatories.length;
  report.signatories.forEach((role, index) => {
    const line = { x: x + index * slotWidth + 12, width: slotWidth - 24 };
    layout.drawRule(SIGNATURE_Y, { ...line, color: COLORS.secondaryText });
    drawLine(document, role, { ...line, y: SIGNATURE_Y + 4, align: 'center' }, MARGIN_STYLE);
  });
}

export function drawContents(layout: PageLayout, entries: ContentsEntry[]): void {
  const { document } = layout;
  layout.y = PAGE.top;
  layout.writeText('Contents', { fontSize: 16, isBold: true }, 10);
  for (const { label, title, pageNumber, destinationName } of entries) {
    const box = { x: PAGE.left, y: layout.y + 6, width: CONTENT_WIDTH };
    drawLine(document, label, box, { fontSize: 10, color: COLORS.secondaryText });
    drawLine(document, title, { ...box, x: PAGE.left + CONTENTS_LABEL_WIDTH }, { fontSize: 10 });
    drawLine(document, String(pageNumber), { ...box, align: 'right' }, { fontSize: 10 });
    document.goTo(PAGE.left, layout.y, CONTENT_WIDTH, CONTENTS_ROW_HEIGHT, destinationName);
    layout.y += CONTENTS_ROW_HEIGHT;
    layout.drawRule(layout.y);
  }
}

function drawMarginText(
  { document }: PageLayout,
  text: string,
  box: Parameters<typeof drawLine>[2],
): void {
  const [line = '', ...otherLines] = wrapText(document, text, box.width - 8, MARGIN_STYLE);
  drawLine(document, otherLines.length > 0 ? `${line}…` : line, box, MARGIN_STYLE);
}

/** The running header and footer of every page after the cover. */
export function drawPageMargins(layout: PageLayout, report: Report): void {
  const pageCount = layout.pageIndex + 1;
  const header = { x: PAGE.left, y: 32, width: CONTENT_WIDTH };
  const footer = { ...header, y: PAGE.bottom + 18 };
  const leftWidth = CONTENT_WIDTH * 0.72;
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex += 1) {
    layout.document.switchToPage(pageIndex);
    drawMarginText(layout, report.institutionName, { ...header, width: leftWidth });
    drawMarginText(layout, report.title, { ...header, align: 'right' });
    layout.drawRule(header.y + 15);
    drawMarginText(layout, `${report.period} · ${report.subject}`, { ...footer, width: leftWidth });
    drawMarginText(layout, `Page ${pageIndex + 1} of ${pageCount}`, { ...footer, align: 'right' });
  }
}
