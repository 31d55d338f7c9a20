import { SURVEY_KINDS } from '@sopan/domain/accreditation/types';
import type { CommandInput, CommandName } from '@sopan/domain/commands/commandTable';
import { addCalendarDays } from '@sopan/domain/dates';
import { DEFAULT_SETTINGS } from '@sopan/domain/institution/types';
import { jobCollection, type JobReference } from '@sopan/domain/jobs/types';
import { facultyTableCollection } from '@sopan/domain/ranking/types';
import { buildTests } from '@sopan/domain/testing/courseBuilders';
import { createId } from '@sopan/functions/database';
import { runJob } from '@sopan/functions/jobs/runJob';
import { recomputeCourse } from '@sopan/functions/reports/recomputeCourse';
import { range } from 'es-toolkit';

import {
  type College,
  createCollege,
  createMember,
  createProgramme,
  createTerm,
  type Member,
} from '../../../support/college';
import {
  buildAssessment,
  buildItem,
  buildOutcome,
  createCourse,
  writeCells,
} from '../../../support/courses';
import { readStoredDocuments, waitForDocument } from '../../../support/database';
import { createTestDependencies, dispatchCommandAs } from '../../../support/dependencies';
import { buildPayment, createDue, createFeeHead } from '../../../support/fees';
import { getRecommendationPath } from '../../../support/reports';

export type PopulatedCollege = Awaited<ReturnType<typeof createPopulatedCollege>>;

const dependencies = createTestDependencies();

function dispatch<Name extends CommandName>(member: Member, name: Name, input: CommandInput<Name>) {
  return dispatchCommandAs(dependencies, member, name, input);
}

async function finishJob({ institutionId }: College, started: Promise<JobReference>) {
  const { jobId } = await started;
  await runJob(dependencies, institutionId, jobId);
  return jobId;
}

async function createCourses(college: College) {
  const outcome = buildOutcome(createId(), {
    code: 'CO1',
    strengthByPoId: { [college.programme.outcomes[0]!.id]: 3 },
  });
  const unusedOutcome = buildOutcome(createId(), { code: 'CO2', strengthByPoId: {} });
  const buildItems = (count: number) =>
    range(count).map((index) =>
      buildItem(createId(), { label: `Q${index + 1}`, coIds: [outcome.id] }),
    );
  const items = buildItems(4);
  const questions = items.slice(2).map(({ id }) => ({ itemIds: [id] }));
  const choiceGroup = { id: createId(), bestCount: 1, questions };
  const group = { id: createId(), name: 'Quizzes', weightPct: 10, bestCount: 1 };
  const assessment = buildAssessment({ items, choiceGroups: [choiceGroup], weightPct: 10 });
  const lockedAssessment = buildAssessment({
    name: 'Quiz',
    items: buildItems(1),
    isLocked: true,
    groupId: group.id,
    weightPct: 0,
  });
  const tests = buildTests(3).map((test) => ({ ...test, items: buildItems(1) }));
  const course = await createCourse(college, {
    outcomes: [outcome, unusedOutcome],
    assessments: [assessment, lockedAssessment, ...tests],
    assessmentGroups: [group],
  });
  const lowMarks = Object.fromEntries(tests.slice(0, 2).map((test) => [test.items[0]!.id, 3]));
  await writeCells(course, { [college.student.id]: lowMarks });
  await recomputeCourse(dependencies, college.institutionId, course.id);

  const emptyPlan = { outcomes: [], assessments: [], students: [] };
  const emptyCourse = await createCourse(college, { ...emptyPlan, code: 'CS302' });
  const reopenedCourseId = createId();
  const closedTerm = await createTerm(college, {
    name: 'Last term',
    status: 'closed',
    frozenSettings: DEFAULT_SETTINGS,
    reopenedCourseIds: [reopenedCourseId],
  });
  const closedFields = { ...emptyPlan, termId: closedTerm.id };
  const frozenCourse = await createCourse(college, closedFields);
  await createCourse(college, { ...closedFields, id: reopenedCourseId, code: 'CS302' });
  const plan = { outcome, unusedOutcome, group, assessment, lockedAssessment, choiceGroup };
  return {
    ...plan,
    markedAssessment: tests[0]!,
    course,
    emptyCourse,
    closedTerm,
    frozenCourse,
    reopenedCourseId,
  };
}

async function createFeeRecords(college: College) {
  const due = await createDue(college);
  const payment = buildPayment(college, due, 100);
  return {
    due,
    unpaidDue: await createDue(college),
    unusedFeeHeadId: await createFeeHead(college),
    ...(await dispatch(college.admin, 'recordPayment', payment)),
    ...(await dispatch(college.parent, 'submitPaymentClaim', payment)),
  };
}

async function createWorkflowRecords(college: College) {
  const { admin, faculty, student, term, today, institutionId } = college;
  const date = addCalendarDays(today, 20);
  const { noticeId } = await dispatch(admin, 'postNotice', {
    audienceKind: 'institution',
    audienceId: null,
    title: 'Sports day',
    body: 'On Friday.',
    requiresAcknowledgement: true,
  });
  for (const { id } of await readStoredDocuments(jobCollection.getPath(institutionId))) {
    await runJob(dependencies, institutionId, id);
  }
  await dispatch(admin, 'overrideEligibility', {
    termId: term.id,
    studentId: student.id,
    isEligible: true,
    note: 'Medical grounds',
  });
  return {
    noticeId,
    recommendation: await waitForDocument(getRecommendationPath(college, 'atRisk', faculty.id)),
    exportJobId: await finishJob(college, dispatch(admin, 'startDataExport', {})),
    ...(await dispatch(student, 'applyForLeave', {
      type: 'medical',
      fromDate: date,
      toDate: date,
      reason: 'Surgery',
      approverId: faculty.id,
    })),
    ...(await dispatch(admin, 'createAction', {
      title: 'Remedial class',
      description: '',
      ownerId: faculty.id,
      dueDate: date,
      subject: { kind: 'none' },
      source: null,
    })),
  };
}

async function createEvidenceRecords(college: College) {
  const { admin, programme, term, institutionId } = college;
  const scope = { programmeId: programme.id, termId: term.id, batch: null };
  await dispatch(admin, 'prefillFacultyTable', {});
  const [facultyTable] = await readStoredDocuments(facultyTableCollection.getPath(institutionId));
  return {
    recordId: facultyTable?.records[0]?.id,
    packId: await finishJob(college, dispatch(admin, 'generatePack', scope)),
    ...(await dispatch(admin, 'saveSurvey', {
      ...scope,
      surveyId: null,
      kind: SURVEY_KINDS[0],
      responseCount: 40,
      maxRating: 5,
      averageByPoId: { [programme.outcomes[0]!.id]: 4 },
    })),
  };
}

/** A college with a record of every kind that a command can name. No id is shared with another. */
export async function createPopulatedCollege() {
  const college = await createCollege({ studentCount: 2 });
  college.programme = await createProgramme(college, {
    ...college.programme,
    outcomes: college.programme.outcomes.map((outcome) => ({ ...outcome, id: createId() })),
  });
  const programmeId = college.programme.id;
  return {
    ...college,
    ...(await createCourses(college)),
    ...(await createFeeRecords(college)),
    ...(await createWorkflowRecords(college)),
    ...(await createEvidenceRecords(college)),
    emptyTerm: await createTerm(college, { name: 'Next term' }),
    emptyProgramme: await createProgramme(college, { name: 'Civil', code: 'CE', outcomes: [] }),
    removedStudent: await createMember(college, 'student', { programmeId }).then(async (member) => {
      await dispatch(college.admin, 'removePerson', { membershipId: member.id });
      return member;
    }),
  };
}
