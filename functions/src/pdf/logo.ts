import type { Institution } from '@sopan/domain/institution/types';

import type { FileStore } from '../dependencies';
import type { PdfDocument } from './renderPdf';

const DEFAULT_BRAND_COLOR = '#4F46E5';
/** The side of the square that the coordinates of Sopan's mark refer to. */
const MARK_SIZE = 48;

export interface Branding {
  /** A PNG; null draws Sopan's mark. */
  logo: Buffer | null;
  brandColor: string;
}

export async function readBranding(
  fileStore: FileStore,
  { logoPath, brandColor }: Institution,
): Promise<Branding> {
  return {
    logo: logoPath === null ? null : await fileStore.readFile(logoPath),
    brandColor: brandColor ?? DEFAULT_BRAND_COLOR,
  };
}

/** Fits the logo into a square of `size` points. */
export function drawLogo(
  document: PdfDocument,
  { logo, brandColor }: Branding,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  if (logo) {
    document.image(logo, x, y, { fit: [size, size], align: 'center', valign: 'center' });
    return;
  }
  document.save();
  document.translate(x, y).scale(size / MARK_SIZE);
  document.roundedRect(0, 0, MARK_SIZE, MARK_SIZE, 13).fill(brandColor);
  document.lineWidth(4.5).lineCap('round').lineJoin('round');
  document.path('M11 35 H19 V27 H27 V19 H37').stroke('#FFFFFF');
  document.circle(33, 11, 3).fill('#FCD34D');
  document.restore();
}
