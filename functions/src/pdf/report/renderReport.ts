import { compact } from 'es-toolkit';

import { renderPdf } from '../renderPdf';
import { drawChart } from './drawChart';
import { drawTable } from './drawTable';
import { type ContentsEntry, drawContents, drawCover, drawPageMargins } from './frontMatter';
import { COLORS, PAGE, PageLayout } from './PageLayout';
import type { Report, ReportBlock, ReportSection } from './types';

const CONTENTS_PAGE_INDEX = 1;
/** Keeps a heading on the page where its first table or chart starts. */
const MIN_SECTION_HEIGHT = 190;
const MIN_SUBSECTION_HEIGHT = 100;
const SECTION_SPACING = 16;

function drawBlock(layout: PageLayout, block: ReportBlock): void {
  switch (block.kind) {
    case 'paragraph':
      return layout.writeText(block.text, { fontSize: 9.25 }, 7);
    case 'note':
      layout.y -= 4;
      return layout.writeText(block.text, { fontSize: 7.75, color: COLORS.secondaryText }, 10);
    case 'subheading':
      layout.reserveHeight(MIN_SUBSECTION_HEIGHT);
      return layout.writeText(block.text, { fontSize: 10.5, isBold: true }, 4);
    case 'table':
      return drawTable(layout, block);
    case 'chart':
      return drawChart(layout, block);
  }
}

function drawSection(layout: PageLayout, section: ReportSection, index: number): ContentsEntry {
  const { label = '', title, blocks } = section;
  const heading = compact([label, title]).join(': ');
  if (layout.y > PAGE.top) layout.y += SECTION_SPACING;
  layout.reserveHeight(MIN_SECTION_HEIGHT);
  const entry = { label, title, pageNumber: layout.pageIndex + 1, destinationName: `s${index}` };
  layout.document.addNamedDestination(entry.destinationName, 'XYZ', 0, layout.y, 0);
  layout.document.outline.addItem(heading);
  layout.writeText(heading, { fontSize: 13.5, isBold: true }, 2);
  layout.document.rect(PAGE.left, layout.y, 32, 2).fill(layout.brandColor);
  layout.y += 10;
  for (const block of blocks) drawBlock(layout, block);
  return entry;
}

export function renderReport(report: Report): Promise<Buffer> {
  const info = {
    Title: `${report.title}: ${report.subject}, ${report.period}`,
    Author: report.institutionName,
    Creator: 'Sopan',
  };
  return renderPdf({ margin: 0, bufferPages: true, lang: 'en-IN', info }, (document) => {
    const layout = new PageLayout(document, report.branding.brandColor);
    drawCover(layout, report);
    // The contents page stays empty until the sections' page numbers are known.
    layout.addPage();
    layout.addPage();
    const entries = report.sections.map((section, index) => drawSection(layout, section, index));
    document.switchToPage(CONTENTS_PAGE_INDEX);
    drawContents(layout, entries);
    drawPageMargins(layout, report);
  });
}
