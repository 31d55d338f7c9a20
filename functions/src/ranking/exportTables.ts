import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { formatDate } from '@sopan/domain/dates';
import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import type { FileLink } from '@sopan/domain/files/types';

import type { CommandContext } from '../commands/types';
import { buildFileName, publishTable, publishTemporaryFile } from '../files/fileLinks';
import { buildXlsx } from '../files/writeTables';
import { readBranding } from '../pdf/logo';
import { buildParagraph, toExportRows } from '../pdf/report/cells';
import { renderReport } from '../pdf/report/renderReport';
import { buildFacultyTable, buildNirfSections, type NirfSection } from './nirfSections';
import { readFigureSources } from './yearlyFigures';

async function renderNirfPdf(
  { dependencies, institution, actor, today }: CommandContext,
  sections: NirfSection[],
  year: number,
): Promise<Buffer> {
  return renderReport({
    institutionName: institution.name,
    branding: await readBranding(dependencies.fileStore, institution),
    title: 'NIRF data tables',
    subject: 'National Institutional Ranking Framework',
    period: formatAcademicYear(year),
    coverFacts: [
      ['Format', 'The data tables of NIRF 2025, Engineering'],
      ['Missing figures', 'A figure that is not entered is shown as "-".'],
      ['Prepared by', actor.name],
      ['Prepared on', formatDate(today)],
    ],
    signatories: ['Nodal officer', 'Head of the institution'],
    sections: sections.map(({ number, title, tables }) => ({
      label: `Table ${number}`,
      title,
      blocks: tables.map((table) =>
        table.rows.length > 0 ? table : buildParagraph('Nothing is entered yet.'),
      ),
    })),
  });
}

function buildNirfWorkbook(sections: NirfSection[]): Promise<Buffer> {
  return buildXlsx(
    sections.map(({ number, title, tables }) => ({
      name: `${number} ${title}`,
      rows: tables.flatMap((table, index) => [...(index > 0 ? [[]] : []), ...toExportRows(table)]),
    })),
  );
}

export async function exportNirfTables(
  context: CommandContext,
  { year, format }: CommandInput<'exportNirfTables'>,
): Promise<FileLink> {
  const { dependencies, institution } = context;
  const sections = buildNirfSections(await readFigureSources(institution.id), year);
  const content = await (format === 'pdf'
    ? renderNirfPdf(context, sections, year)
    : buildNirfWorkbook(sections));
  const fileName = buildFileName(`NIRF ${formatAcademicYear(year)} ${institution.name}`, format);
  return publishTemporaryFile(dependencies, institution.id, { fileName, content });
}

/** In the layout that the import reads, so an empty table is the template. */
export async function exportFacultyTable(
  { dependencies, institution }: CommandContext,
  { format }: CommandInput<'exportFacultyTable'>,
): Promise<FileLink> {
  const sources = await readFigureSources(institution.id);
  const codeById = new Map(sources.programmes.map(({ id, code }) => [id, code]));
  const programmeCells = [
    'Programme',
    ...sources.facultyRecords.map(({ programmeId }) => codeById.get(programmeId ?? '') ?? null),
  ];
  const rows = toExportRows(buildFacultyTable(sources)).map((row, index) => [
    ...row,
    programmeCells[index] ?? null,
  ]);
  return publishTable(dependencies, institution.id, { name: 'Faculty', rows }, format);
}
