import { compact, groupBy } from 'es-toolkit';
import { type Schema, ValidationError } from 'yup';

import { normalizeHeading } from '../files/columns';
import type { Programme } from '../institution/types';
import type { Cohort } from '../people/cohorts';
import type { Membership, PersonReference } from '../people/types';
import type { CourseFileRow } from './parseCourseFile';
import { courseCodeSchema, courseTitleSchema, MAX_LAB_BATCH_COUNT } from './schemas';

const LIST_SEPARATOR = /[;,/&|+]|\band\b/i;
const HONORIFICS = /^((dr|prof|mr|mrs|ms|smt|shri|sri)(\.\s*|\s+))+/i;

type FacultyMember = Pick<Membership, 'id' | 'name' | 'email'>;

/** What the names in a course file are looked up in. */
export interface CourseDirectory {
  programmes: Programme[];
  defaultProgrammeId: string | null;
  faculty: FacultyMember[];
  cohorts: Omit<Cohort, 'id'>[];
}

export interface SectionEnrolment extends Pick<Cohort, 'batch' | 'section' | 'studentCount'> {
  labBatchCount: number;
}

export interface ResolvedCourseRow {
  location: string;
  /** Null when the row has a problem with it. */
  programmeId: string | null;
  code: string;
  title: string;
  faculty: PersonReference[];
  sections: SectionEnrolment[];
  problems: string[];
}

type ReportProblem = (problem: string) => void;

function splitList(text: string): string[] {
  return compact(text.split(LIST_SEPARATOR).map((part) => part.trim()));
}

function isSameName(left: string | null, right: string): boolean {
  return normalizeHeading(left ?? '') === normalizeHeading(right);
}

function getFacultyKey(text: string): string {
  return text.includes('@') ? text.toLowerCase() : normalizeHeading(text.replace(HONORIFICS, ''));
}

function validateText(schema: Schema<string>, text: string, report: ReportProblem): string {
  try {
    return schema.validateSync(text);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    report(error.message);
    return text.slice(0, 120);
  }
}

function findProgrammeId(
  text: string,
  { programmes, defaultProgrammeId }: CourseDirectory,
  report: ReportProblem,
): string | null {
  const programme =
    text === ''
      ? programmes.find(({ id }) => id === defaultProgrammeId)
      : (programmes.find(({ code }) => isSameName(code, text)) ??
        programmes.find(({ name }) => isSameName(name, text)));
  if (!programme) {
    report(text === '' ? 'Choose a programme for this row.' : `No programme is called "${text}".`);
  }
  return programme?.id ?? null;
}

function findFaculty(
  text: string,
  facultyByKey: Map<string, FacultyMember[]>,
  report: ReportProblem,
): PersonReference[] {
  // A name may itself contain a separator, as in "Iyer, Meera".
  const names = facultyByKey.has(getFacultyKey(text)) ? [text] : splitList(text);
  return names
    .filter((name) => getFacultyKey(name) !== '')
    .flatMap((name) => {
      const matches = facultyByKey.get(getFacultyKey(name)) ?? [];
      if (matches.length === 0) report(`"${name}" is not among your faculty. Invite them first.`);
      if (matches.length > 1) report(`Several faculty are called "${name}". Use their e-mail.`);
      return matches.length === 1 ? matches.map(({ id, name }) => ({ id, name })) : [];
    });
}

function findSections(
  row: CourseFileRow,
  programmeCohorts: CourseDirectory['cohorts'],
  report: ReportProblem,
): SectionEnrolment[] {
  const labBatchCount = Math.max(1, Number(row.labBatches));
  if (!Number.isInteger(labBatchCount) || labBatchCount > MAX_LAB_BATCH_COUNT) {
    report(`Lab batches must be a number up to ${MAX_LAB_BATCH_COUNT}, not "${row.labBatches}".`);
  }
  if (row.batch === '') {
    if (row.sections !== '') report('Give the batch that these sections belong to.');
    return [];
  }
  const batchSections = programmeCohorts.filter(({ batch }) => isSameName(batch, row.batch));
  if (batchSections.length === 0) {
    report(`This programme has no students in batch "${row.batch}".`);
    return [];
  }
  const names = /^(all)?$/i.test(row.sections) ? null : splitList(row.sections);
  const sections =
    names?.flatMap((name) => {
      const matches = batchSections.filter(({ section }) => isSameName(section, name));
      if (matches.length === 0) report(`Batch ${row.batch} has no section "${name}".`);
      return matches;
    }) ?? batchSections;
  return sections.map(({ batch, section, studentCount }) => ({
    batch,
    section,
    studentCount,
    labBatchCount,
  }));
}

function indexFaculty(faculty: FacultyMember[]): Map<string, FacultyMember[]> {
  const entries = faculty.flatMap((member) =>
    compact([member.name, member.email]).map((text) => ({ key: getFacultyKey(text), member })),
  );
  return new Map(
    Object.entries(groupBy(entries, ({ key }) => key)).map(([key, group]) => [
      key,
      group.map(({ member }) => member),
    ]),
  );
}

/** Turns each row's names into ids, and lists what cannot be found. */
export function resolveCourseRows(
  rows: CourseFileRow[],
  directory: CourseDirectory,
): ResolvedCourseRow[] {
  const facultyByKey = indexFaculty(directory.faculty);
  return rows.map((row) => {
    const problems: string[] = [];
    const report: ReportProblem = (problem) => problems.push(problem);
    const code = validateText(courseCodeSchema, row.code, report);
    const title = validateText(courseTitleSchema, row.title, report);
    const programmeId = findProgrammeId(row.programme, directory, report);
    const faculty = findFaculty(row.faculty, facultyByKey, report);
    const cohorts = directory.cohorts.filter((cohort) => cohort.programmeId === programmeId);
    const sections = programmeId === null ? [] : findSections(row, cohorts, report);
    return { location: row.location, programmeId, code, title, faculty, sections, problems };
  });
}
