import { SURVEY_KIND_LABELS } from '@sopan/domain/accreditation/types';
import { MAX_RATING } from '@sopan/domain/feedback/types';
import type { ExportTable } from '@sopan/domain/files/types';
import { keyBy } from 'es-toolkit';
import { zipSync } from 'fflate';

import { buildFileName } from '../files/fileLinks';
import { buildCsv } from '../files/writeTables';
import { toExportRows } from '../pdf/report/cells';
import type { Report } from '../pdf/report/types';
import type { PackData } from './packData';
import type { CourseExtract } from './readCourses';
import { formatCourse } from './sections/columns';
import { METHOD_PARAGRAPHS } from './sections/method';

const FILE_GUIDE = [
  'The numbered files are the SAR tables of the PDF. method.csv has the thresholds and methods of each term, and indirect-ratings.csv the averages behind table 3.8.2.',
  'courses.csv names the two files of each course. Its questions file lists every question with its maximum, its COs and its part (CIE or SEE). Its marks file has one row per student and one column per question, headed by the number of the question.',
  'An empty mark was not entered and AB is absent; neither counts. "Not counted" lists the questions that a student answered beyond the best N of a choice. Withdrawn students are left out.',
  'Text that starts with =, +, - or @ has an apostrophe before it, so that a spreadsheet does not run it as a formula.',
];

function buildReadme({ institutionName, title, subject, period }: Report): Buffer {
  const heading = `${institutionName}: ${title}, ${subject}, ${period}`;
  const paragraphs = [heading, ...FILE_GUIDE, ...Object.values(METHOD_PARAGRAPHS).flat()];
  return Buffer.from(`${paragraphs.join('\r\n\r\n')}\r\n`);
}

/** The unrounded averages behind table 3.8.2. */
function listRatingRows({ courses, surveys, attainments }: PackData): ExportTable['rows'] {
  const confidenceRows = courses.flatMap((course) =>
    course.outcomes.flatMap(({ id, code }) => {
      const { average, ratingCount } = course.feedback?.confidenceByCoId[id] ?? {};
      if (average === undefined) return [];
      return [
        ['Course feedback', formatCourse(course), code, ratingCount ?? null, average, MAX_RATING],
      ];
    }),
  );
  const surveyRows = surveys.flatMap(({ kind, averageByPoId, responseCount, maxRating }, index) =>
    attainments.flatMap(({ outcome: { id, code } }) => {
      const average = averageByPoId[id];
      const source = `${SURVEY_KIND_LABELS[kind]} ${index + 1}`;
      return average === undefined ? [] : [[source, null, code, responseCount, average, maxRating]];
    }),
  );
  const headings = ['Source', 'Course', 'Outcome', 'Responses', 'Average', 'Out of'];
  return [headings, ...confidenceRows, ...surveyRows];
}

/** The report's tables, and the marks that a reviewer needs to recompute them. */
export function buildPackArchive(
  data: PackData,
  report: Report,
  extracts: CourseExtract[],
): Buffer {
  const files: Record<string, Buffer> = { 'README.txt': buildReadme(report) };
  const addCsv = (name: string, rows: ExportTable['rows']): string => {
    files[name] = buildCsv({ name, rows });
    return name;
  };
  for (const block of report.sections.flatMap(({ blocks }) => blocks)) {
    if (block.kind === 'table' && block.fileName)
      addCsv(`${block.fileName}.csv`, toExportRows(block));
  }

  const extractByCourseId = keyBy(extracts, ({ evidence }) => evidence.courseId);
  const courseRows = data.courses.map((course, index) => {
    const { questions = [], marks = [] } = extractByCourseId[course.courseId]?.marksFiles ?? {};
    const getPath = (suffix: string): string =>
      `courses/${buildFileName(`${index + 1} ${course.code} ${suffix}`, 'csv')}`;
    return [
      formatCourse(course),
      course.term.name,
      course.faculty.map(({ name }) => name).join('; '),
      course.studentCount,
      addCsv(getPath('questions'), questions),
      addCsv(getPath('marks'), marks),
    ];
  });
  const headings = ['Course', 'Term', 'Faculty', 'Students', 'Questions file', 'Marks file'];
  addCsv('courses.csv', [headings, ...courseRows]);
  addCsv('indirect-ratings.csv', listRatingRows(data));
  return Buffer.from(zipSync(files));
}
