import { addCalendarDays, type CalendarDate, getCalendarDate } from '@sopan/domain/dates';
import { getAcademicYear } from '@sopan/domain/fees/academicYears';
import { buildNbaOutcomes } from '@sopan/domain/institution/nbaOutcomes';
import {
  DEFAULT_PO_TARGET,
  DEFAULT_SETTINGS,
  institutionCollection,
  type Programme,
  programmeCollection,
  type Term,
  termCollection,
} from '@sopan/domain/institution/types';
import { getProgrammeReportId, programmeReportCollection } from '@sopan/domain/reports/types';
import { getReference } from '@sopan/functions/database';
import { createInstitution } from '@sopan/functions/institution/createInstitution';
import { getFirestore } from 'firebase-admin/firestore';

import {
  buildEnrolment,
  type CourseFixture,
  writeCourseFixture,
  writeStudentCells,
} from '../../fixtures/courses';
import { writeMemberships } from '../../fixtures/members';
import { waitUntil } from '../../processes/waitUntil';
import { getSeedEmail, SEED_IDS } from '../ids';
import { getCyclicItem, type Random } from '../random';
import type { SeededCollege, SeededPeople } from '../types';
import { CATALOGUE, type CourseEntry, type ProgrammeEntry } from './catalogue';
import { buildCells, pickProfile } from './cells';
import { buildPeople, getProgrammeFaculty, toReference } from './people';
import { buildAssessments, buildOutcomes } from './plans';

const TERM_LENGTH_DAYS = 120;
const ELAPSED_TERM_DAYS = 78;
const STUDENTS_PER_LAB_BATCH = 30;
const RECOMPUTE_TIMEOUT_MS = 120_000;

function buildTerm(id: string, startDate: CalendarDate, status: Term['status']): Term {
  const year = getAcademicYear(startDate);
  const parity = startDate < `${year}-12` ? 'Odd' : 'Even';
  return {
    id,
    name: `${parity} ${year}–${(year + 1) % 100}`,
    startDate,
    endDate: addCalendarDays(startDate, TERM_LENGTH_DAYS),
    status,
    frozenSettings: status === 'closed' ? DEFAULT_SETTINGS : null,
    reopenedCourseIds: [],
  };
}

function buildProgramme({ id, name, psoStatements }: ProgrammeEntry): Programme {
  const specificOutcomes = psoStatements.map((statement, index) => ({
    id: `pso${index + 1}`,
    kind: 'pso' as const,
    code: `PSO${index + 1}`,
    statement,
    target: DEFAULT_PO_TARGET,
  }));
  const outcomes = [
    ...buildNbaOutcomes('nba11', (code) => code.toLowerCase()),
    ...specificOutcomes,
  ];
  return { id, name, code: id.toUpperCase(), outcomes };
}

function buildCourse(
  programme: ProgrammeEntry,
  entry: CourseEntry,
  term: Term,
  { facultyMembers, students }: SeededPeople,
): CourseFixture {
  const faculty = getProgrammeFaculty(facultyMembers, programme);
  return {
    id: entry.code.toLowerCase(),
    institutionId: SEED_IDS.institution,
    programmeId: programme.id,
    termId: term.id,
    code: entry.code,
    title: entry.title,
    faculty: entry.facultyIndexes.map((index) => toReference(getCyclicItem(faculty, index))),
    enrolments: students
      .filter(({ programmeId }) => programmeId === programme.id)
      .map((student, index) => {
        const labBatch = `${student.section}${(Math.floor(index / STUDENTS_PER_LAB_BATCH) % 2) + 1}`;
        return buildEnrolment(student, { labBatch: entry.isLab ? labBatch : null });
      }),
    outcomes: buildOutcomes(entry),
    assessments: buildAssessments(entry, term),
    assessmentGroups: [],
  };
}

async function seedCourses(
  college: Omit<SeededCollege, 'courses'>,
  random: Random,
): Promise<CourseFixture[]> {
  const profiles = new Map(college.students.map(({ id }) => [id, pickProfile(id, random)]));
  const courses: CourseFixture[] = [];
  for (const programme of CATALOGUE) {
    for (const entry of programme.courses) {
      const term = entry.term === 'current' ? college.currentTerm : college.pastTerm;
      const course = buildCourse(programme, entry, term, college);
      const source = { course, entry, term, today: college.today, random };
      const cellsByStudentId = Object.fromEntries(
        course.enrolments.flatMap((enrolment) => {
          const profile = profiles.get(enrolment.studentId);
          return profile ? [[enrolment.studentId, buildCells(source, enrolment, profile)]] : [];
        }),
      );
      const batch = getFirestore().batch();
      writeCourseFixture(batch, course);
      writeStudentCells(batch, course, cellsByStudentId);
      await batch.commit();
      courses.push(course);
    }
  }
  return courses;
}

async function waitForReports(courses: CourseFixture[]): Promise<void> {
  for (const { id, institutionId, termId, programmeId } of courses) {
    const reportId = getProgrammeReportId(termId, programmeId);
    const reference = getReference(
      programmeReportCollection.getDocumentPath(institutionId, reportId),
    );
    await waitUntil(async () => {
      const report = (await reference.get()).data();
      if (!report?.entryByCourseId[id]) throw new Error(`courseId=${id} was not recomputed`);
    }, RECOMPUTE_TIMEOUT_MS);
  }
}

/** Writes the source data, and resolves when the product's recompute has made the reports. */
export async function seedCollege(random: Random): Promise<SeededCollege> {
  const today = getCalendarDate(Date.now(), 'Asia/Kolkata');
  const startDate = addCalendarDays(today, -ELAPSED_TERM_DAYS);
  const currentTerm = buildTerm(SEED_IDS.currentTerm, startDate, 'open');
  const pastTerm = buildTerm(SEED_IDS.pastTerm, addCalendarDays(startDate, -365), 'closed');
  const programmes = CATALOGUE.map(buildProgramme);
  const { people, memberships } = buildPeople(getAcademicYear(startDate) - 2);

  const created = await createInstitution({
    id: SEED_IDS.institution,
    name: 'Kaveri Institute',
    adminName: 'Mahesh Prabhu',
    adminEmail: getSeedEmail('registrar'),
    createdAt: Date.parse(pastTerm.startDate),
  });
  const institution = { ...created.institution, isReviewed: true };
  const batch = getFirestore().batch();
  batch.set(getReference(institutionCollection.getDocumentPath(institution.id)), institution);
  for (const term of [currentTerm, pastTerm]) {
    batch.set(getReference(termCollection.getDocumentPath(institution.id, term.id)), term);
  }
  for (const programme of programmes) {
    const path = programmeCollection.getDocumentPath(institution.id, programme.id);
    batch.set(getReference(path), programme);
  }
  await batch.commit();
  await writeMemberships(institution.id, memberships);

  const college = { ...people, institution, today, currentTerm, pastTerm, programmes };
  const courses = await seedCourses(college, random);
  await waitForReports(courses);
  return { ...college, courses };
}
