import { range } from 'es-toolkit';
import PDFDocument from 'pdfkit';

import { PAGE } from './PageLayout';
import { renderReport } from './renderReport';
import type { ReportRow, ReportSection } from './types';

interface DrawnText {
  text: string;
  y: number;
  pageNumber: number;
}

/** Records what is drawn, because the text of a PDF file is stored as glyph ids. */
async function renderTexts(sections: ReportSection[]): Promise<DrawnText[]> {
  const draws: { text: string; y: number; page: unknown }[] = [];
  jest.spyOn(PDFDocument.prototype, 'text').mockImplementation(function (
    this: PDFKit.PDFDocument,
    text,
    _x,
    y,
  ) {
    draws.push({ text, y: Number(y), page: this.page });
    return this;
  });
  await renderReport({
    institutionName: 'Kaveri Institute',
    branding: { logo: null, brandColor: '#4F46E5' },
    title: 'Evidence',
    subject: 'Computer Science',
    period: 'Odd 2026',
    coverFacts: [],
    signatories: ['Principal'],
    sections,
  });
  const getPageNumber = (page: unknown): number => {
    const footer = draws.find((draw) => draw.page === page && draw.text.startsWith('Page '));
    return Number(footer?.text.split(' ')[1] ?? 1);
  };
  return draws.map(({ text, y, page }) => ({ text, y, pageNumber: getPageNumber(page) }));
}

function buildSection(title: string, rows: ReportRow[]): ReportSection {
  return { title, blocks: [{ kind: 'table', columns: [{ heading: `${title} heading` }], rows }] };
}

function listPageNumbers(texts: DrawnText[], text: string): number[] {
  return texts.filter((drawn) => drawn.text === text).map(({ pageNumber }) => pageNumber);
}

const LONG_ROWS = range(90).map((index) => ({ group: 'CS301', cells: [`Row ${index}`] }));

afterEach(() => jest.restoreAllMocks());

test('a table repeats its header and its group on every page', async () => {
  const texts = await renderTexts([buildSection('Matrix', LONG_ROWS)]);

  expect(listPageNumbers(texts, 'Matrix heading')).toEqual([3, 4, 5]);
  expect(listPageNumbers(texts, 'CS301 (continued)')).toEqual([4, 5]);
});

test('the contents give the page on which each section starts', async () => {
  const texts = await renderTexts([buildSection('Matrix', LONG_ROWS), buildSection('Gaps', [])]);

  const [startPageNumber] = listPageNumbers(texts, 'Gaps');
  const contents = texts.filter(({ pageNumber }) => pageNumber === 2).map(({ text }) => text);
  expect(contents.slice(0, 5)).toEqual([
    'Contents',
    'Matrix',
    '3',
    'Gaps',
    String(startPageNumber),
  ]);
});

test('a row taller than a page continues on the next and loses no line', async () => {
  const lines = range(150).map((index) => `Action ${index}`);

  const texts = await renderTexts([buildSection('Actions', [{ cells: [lines.join('\n')] }])]);

  const drawnLines = texts.filter(({ text }) => text.startsWith('Action '));
  expect(drawnLines.map(({ text }) => text)).toEqual(lines);
  expect(Math.max(...drawnLines.map(({ y }) => y))).toBeLessThan(PAGE.bottom);
});
