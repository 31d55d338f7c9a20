import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { enrolSections } from '@sopan/domain/courses/enrolments';
import { parseCourseFile } from '@sopan/domain/courses/parseCourseFile';
import {
  type CourseImportEntry,
  type CourseImportResult,
  type ImportedCourse,
  planCourseImport,
} from '@sopan/domain/courses/planCourseImport';
import type { Enrolment } from '@sopan/domain/courses/types';
import { createConflictError } from '@sopan/domain/errors';
import type { FileLink } from '@sopan/domain/files/types';
import type { JobReference } from '@sopan/domain/jobs/types';
import { membershipCollection } from '@sopan/domain/people/types';
import { formatCount } from '@sopan/domain/text';
import { getFirestore } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { createId, getCollection } from '../database';
import { createTemporaryPath, publishTable } from '../files/fileLinks';
import { readWorksheets } from '../files/readWorksheets';
import {
  requireOpenTerm,
  requireProgramme,
  requireTerm,
} from '../institution/institutionDocuments';
import { readProgrammes } from '../institution/readProgrammes';
import { type JobDefinition, startJob } from '../jobs/defineJob';
import {
  attachEnrolments,
  createBatchReader,
  findCourseByCode,
  isCurrentMember,
  queryTermCourses,
  readAll,
  type ReadBatchStudents,
  readCohorts,
  readCurrentFaculty,
} from './courseReads';
import { storeCourse } from './storeCourse';

const COURSES_PER_STEP = 20;

interface ImportJobInput {
  termId: string;
  /** The `FileStore` path of an `ImportedCourse[]` as JSON. */
  coursesPath: string;
}

export function exportCourseTemplate({
  dependencies,
  institution,
}: CommandContext): Promise<FileLink> {
  const rows = [
    ['Course code', 'Course title', 'Programme', 'Faculty', 'Batch', 'Sections', 'Lab batches'],
  ];
  return publishTable(dependencies, institution.id, { name: 'Courses', rows }, 'xlsx');
}

export async function previewCourseImport(
  { transaction, institution }: CommandContext,
  { termId, programmeId, file }: CommandInput<'importCourses'>,
): Promise<CourseImportEntry[]> {
  await requireOpenTerm(transaction, institution.id, termId);
  if (programmeId !== null) await requireProgramme(transaction, institution.id, programmeId);
  const rows = parseCourseFile(
    await readWorksheets(file.fileName, Buffer.from(file.base64, 'base64')),
  );
  const memberships = getCollection(membershipCollection.getPath(institution.id));
  const [programmes, faculty, cohorts, termCourses] = await Promise.all([
    readProgrammes(institution.id),
    readAll(memberships.where('role', '==', 'faculty')),
    readCohorts(institution.id),
    readAll(queryTermCourses(institution.id, termId)),
  ]);
  const directory = {
    programmes,
    defaultProgrammeId: programmeId,
    faculty: faculty.filter(isCurrentMember),
    cohorts,
  };
  return planCourseImport(rows, directory, await attachEnrolments(institution.id, termCourses));
}

async function importCourse(
  institutionId: string,
  termId: string,
  { programmeId, code, title, faculty, sections }: ImportedCourse,
  readBatchStudents: ReadBatchStudents,
): Promise<void> {
  const groups = await Promise.all(
    sections.map(async ({ batch, section, labBatchCount }) => ({
      labBatchCount,
      students: (await readBatchStudents(programmeId, batch)).filter(
        (student) => isCurrentMember(student) && student.section === section,
      ),
    })),
  );
  const updateEnrolments = (enrolments: Enrolment[]): Enrolment[] =>
    groups.reduce(
      (current, { students, labBatchCount }) => enrolSections(current, students, labBatchCount),
      enrolments,
    );
  await getFirestore().runTransaction(async (transaction) => {
    const [storedCourse, currentFaculty] = await Promise.all([
      findCourseByCode(transaction, institutionId, { termId, programmeId, code }),
      readCurrentFaculty(
        transaction,
        institutionId,
        faculty.map(({ id }) => id),
      ),
      requireOpenTerm(transaction, institutionId, termId),
      requireProgramme(transaction, institutionId, programmeId),
    ]);
    const fields = {
      id: storedCourse?.id ?? createId(),
      termId,
      programmeId,
      code,
      title,
      faculty: currentFaculty.length > 0 ? currentFaculty : (storedCourse?.faculty ?? []),
    };
    await storeCourse(transaction, institutionId, { storedCourse, fields, updateEnrolments });
  });
}

/** A course is found by its code, so a repeated step saves it again and doubles nothing. */
export const importCoursesJob: JobDefinition<ImportJobInput, number, CourseImportResult> = {
  kind: 'importCourses',
  async runStep({ dependencies, institution }, { termId, coursesPath }, cursor) {
    const content = await dependencies.fileStore.readFile(coursesPath);
    const courses: ImportedCourse[] = JSON.parse(content.toString());
    const startIndex = cursor ?? 0;
    const stepCourses = courses.slice(startIndex, startIndex + COURSES_PER_STEP);
    const readBatchStudents = createBatchReader(institution.id);
    for (const course of stepCourses) {
      await importCourse(institution.id, termId, course, readBatchStudents);
    }
    const progress = { doneCount: startIndex + stepCourses.length, totalCount: courses.length };
    return progress.doneCount < courses.length
      ? { ...progress, nextCursor: progress.doneCount }
      : { ...progress, result: { savedCount: courses.length } };
  },
};

export async function importCourses(
  context: CommandContext,
  input: CommandInput<'importCourses'>,
): Promise<JobReference> {
  const { transaction, institution, dependencies } = context;
  const term = await requireTerm(transaction, institution.id, input.termId);
  const entries = await previewCourseImport(context, input);
  const courses = entries.filter(({ status }) => status === 'new' || status === 'changed');
  if (courses.length === 0) {
    throw createConflictError(
      'file has no new or changed course',
      'This file has no new or changed courses.',
    );
  }
  const coursesPath = createTemporaryPath(institution.id, 'courses.json');
  await dependencies.fileStore.writeFile(
    coursesPath,
    Buffer.from(JSON.stringify(courses)),
    'application/json',
  );
  context.recordAudit(
    'courses',
    `Imported ${formatCount(courses.length, 'course')} into ${term.name} from ${input.file.fileName}`,
  );
  return startJob(context, importCoursesJob, { termId: term.id, coursesPath });
}
