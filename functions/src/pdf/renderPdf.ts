import { buffer } from 'node:stream/consumers';

import { getFontPath } from './fonts';

export type PdfDocument = PDFKit.PDFDocument;

/**
 * Runs `draw` on a new A4 document and returns the file. pdfkit loads on first use, so that it adds
 * nothing to the cold start of other commands.
 */
export async function renderPdf(
  options: PDFKit.PDFDocumentOptions,
  draw: (document: PdfDocument) => void | Promise<void>,
): Promise<Buffer> {
  const { default: PDFDocument } = await import('pdfkit');
  const document = new PDFDocument({ size: 'A4', font: getFontPath('Latin', false), ...options });
  await draw(document);
  document.end();
  return buffer(document);
}
