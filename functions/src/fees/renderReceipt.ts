import { formatDate, formatDateTime } from '@sopan/domain/dates';
import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import { formatRupees } from '@sopan/domain/fees/money';
import { formatReceiptNumber } from '@sopan/domain/fees/payments';
import { type FeePayment, PAYMENT_METHOD_LABELS } from '@sopan/domain/fees/types';
import type { Institution } from '@sopan/domain/institution/types';
import { sumBy } from 'es-toolkit';

import { formatAmountInWords } from '../pdf/amountInWords';
import { type Branding, drawLogo } from '../pdf/logo';
import { type PdfDocument, renderPdf } from '../pdf/renderPdf';
import { drawText, measureTextHeight, type TextBox, type TextStyle } from '../pdf/text';

/** Lengths are in PDF points, on an A5 page. */
const MARGIN = 32;
const WIDTH = 355;
const LOGO_SIZE = 44;
const CELL_PADDING = 5;
const COLUMN_GAP = 10;
const RULE_COLOR = '#E2E8F0';
const CANCELLED_COLOR = '#B91C1C';

const LABEL: TextStyle = { fontSize: 8, color: '#475569' };
const BODY: TextStyle = { fontSize: 9.5 };
const STRONG: TextStyle = { fontSize: 11, isBold: true };

type Cell = Pick<TextBox, 'width' | 'align'> & { text: string; style: TextStyle };

/** Draws cells side by side below `y`, on a new page if they do not fit. Returns the next `y`. */
function drawRow(document: PdfDocument, y: number, cells: Cell[]): number {
  const height = Math.max(
    ...cells.map(({ text, width, style }) => measureTextHeight(document, text, width, style)),
  );
  const fitsPage = y + height <= document.page.height - MARGIN;
  if (!fitsPage) document.addPage();
  const topY = fitsPage ? y : MARGIN;
  cells.forEach(({ text, style, ...box }, index) => {
    const x = MARGIN + sumBy(cells.slice(0, index), ({ width }) => width + COLUMN_GAP);
    drawText(document, text, { ...box, x, y: topY }, style);
  });
  return topY + height;
}

function drawParagraph(document: PdfDocument, y: number, text: string, style: TextStyle): number {
  return drawRow(document, y, [{ text, style, width: WIDTH }]);
}

function drawRule(document: PdfDocument, y: number, color = RULE_COLOR): number {
  const ruleY = y + CELL_PADDING;
  document
    .moveTo(MARGIN, ruleY)
    .lineTo(MARGIN + WIDTH, ruleY)
    .lineWidth(0.75)
    .stroke(color);
  return ruleY + CELL_PADDING;
}

function drawHeader(document: PdfDocument, name: string, branding: Branding): number {
  drawLogo(document, branding, { x: MARGIN, y: MARGIN, size: LOGO_SIZE });
  const box = { x: MARGIN + LOGO_SIZE + 12, width: WIDTH - LOGO_SIZE - 12 };
  let y = MARGIN + 3;
  y += drawText(document, name, { ...box, y }, { fontSize: 14, isBold: true });
  y += drawText(document, 'Fee receipt', { ...box, y }, { ...LABEL, fontSize: 10 });
  return drawRule(document, Math.max(y, MARGIN + LOGO_SIZE) + 8, branding.brandColor) + 6;
}

function drawDetails(document: PdfDocument, startY: number, payment: FeePayment): number {
  const pairs: [label: string, value: string][][] = [
    [
      ['Receipt number', formatReceiptNumber(payment.receiptNumber)],
      ['Paid on', formatDate(payment.paidOn)],
    ],
    [
      ['Student', payment.studentName],
      ['Roll number', payment.rollNumber],
    ],
    [
      ['Method', PAYMENT_METHOD_LABELS[payment.method]],
      ['Reference', payment.reference || 'None'],
    ],
  ];
  const width = (WIDTH - COLUMN_GAP) / 2;
  let y = startY;
  for (const pair of pairs) {
    y = drawRow(
      document,
      y,
      pair.map(([text]) => ({ text, width, style: LABEL })),
    );
    y =
      drawRow(
        document,
        y,
        pair.map(([, text]) => ({ text, width, style: STRONG })),
      ) + 9;
  }
  return y;
}

function drawAllocations(document: PdfDocument, startY: number, payment: FeePayment): number {
  const buildCells = (
    [title = '', balance = '', paid = '']: string[],
    style: TextStyle,
  ): Cell[] => [
    { text: title, style, width: 175 },
    { text: balance, style, width: 75, align: 'right' },
    { text: paid, style, width: 85, align: 'right' },
  ];
  let y = drawRow(document, startY + 6, buildCells(['Towards', 'Left to pay', 'Paid'], LABEL));
  for (const { title, academicYear, balancePaise, amountPaise } of payment.allocations) {
    const description = `${title} (${formatAcademicYear(academicYear)})`;
    const texts = [description, formatRupees(balancePaise), formatRupees(amountPaise)];
    y = drawRow(document, drawRule(document, y), buildCells(texts, BODY));
  }
  y = drawRow(document, drawRule(document, y) + 2, [
    { text: 'Total received', style: STRONG, width: 175 },
    { text: formatRupees(payment.amountPaise), style: STRONG, width: 170, align: 'right' },
  ]);
  y = drawParagraph(document, y + 12, 'Amount in words', LABEL);
  return drawParagraph(document, y, formatAmountInWords(payment.amountPaise), BODY);
}

export function renderReceipt(
  payment: FeePayment,
  { name, timeZone }: Pick<Institution, 'name' | 'timeZone'>,
  branding: Branding,
): Promise<Buffer> {
  const info = { Title: `Receipt ${formatReceiptNumber(payment.receiptNumber)}`, Author: name };
  return renderPdf({ size: 'A5', margin: MARGIN, info }, (document) => {
    let y = drawHeader(document, name, branding);
    if (payment.reversal) {
      const { createdAt, reason } = payment.reversal;
      const title = `CANCELLED on ${formatDateTime(createdAt, timeZone)}`;
      y = drawParagraph(document, y, title, { ...STRONG, color: CANCELLED_COLOR });
      y = drawParagraph(document, y, reason, { ...BODY, color: CANCELLED_COLOR }) + 12;
    }
    y = drawAllocations(document, drawDetails(document, y, payment), payment);
    const issuedAt = formatDateTime(payment.createdAt, timeZone);
    const footer = `Issued by ${payment.recordedBy.name} on ${issuedAt}. This receipt is computer-generated and needs no signature.`;
    drawParagraph(document, drawRule(document, y + 16), footer, LABEL);
  });
}
