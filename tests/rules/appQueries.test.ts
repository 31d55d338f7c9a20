// Runs every query shape of the app as each role that uses it. That proves that the rules allow
// it, and shows it to the index check.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { EligibilityFilter } from '@sopan/domain/eligibility/types';
import type { Notice } from '@sopan/domain/notices/types';
import { type Role, ROLES } from '@sopan/domain/people/types';
import type { DashboardScope } from '@sopan/domain/reports/scopes';
import { intersection } from 'es-toolkit';

import * as accreditation from '../../app/src/services/accreditation';
import * as actions from '../../app/src/services/actions';
import * as auditEntries from '../../app/src/services/auditEntries';
import * as courses from '../../app/src/services/courses';
import * as eligibility from '../../app/src/services/eligibility';
import * as feedback from '../../app/src/services/feedback';
import * as fees from '../../app/src/services/fees';
import * as latestJob from '../../app/src/services/latestJob';
import * as leave from '../../app/src/services/leave';
import * as memberships from '../../app/src/services/memberships';
import * as notices from '../../app/src/services/notices';
import * as notifications from '../../app/src/services/notifications';
import * as programmes from '../../app/src/services/programmes';
import type { CountDescriptor, QueryDescriptor } from '../../app/src/services/reads/descriptors';
import { fetchRead } from '../../app/src/services/reads/firestoreReads';
import * as recommendations from '../../app/src/services/recommendations';
import * as reports from '../../app/src/services/reports';
import * as session from '../../app/src/services/session';
import * as setup from '../../app/src/services/setup';
import * as studentRecords from '../../app/src/services/studentRecords';
import * as yearlyFigures from '../../app/src/services/yearlyFigures';
import {
  EQUALITY_ONLY_FIELD_PATHS,
  findFieldExemptions,
  readIndexConfig,
} from '../../dev/checks/indexes';
import { ROOT_DIRECTORY } from '../../dev/directories';
import { type College, createCollege, type Member } from '../support/college';
import { createCourse } from '../support/courses';
import { writeStoredDocument } from '../support/database';
import { getDatabaseAs } from '../support/rules';

type Descriptor = QueryDescriptor<unknown> | CountDescriptor;

interface QueryCase {
  name: string;
  roles: readonly Role[];
  listDescriptors: (reader: Member) => Descriptor[];
}

const ADMIN = ['admin'] as const;
const STAFF = ['admin', 'faculty'] as const;
const ADMIN_AND_FAMILY = ['admin', 'student', 'parent'] as const;
const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];
const EXPORTED_QUERY_PATTERN =
  /export function (\w+)[^;]*?\): (?:Query|Count)Descriptor\b[^\n]*\{$/gm;

const courseId = 'course';
const actionId = 'action';
const programmeId = 'programme';
const termId = 'term';
const date = '2027-01-15';

let college: College;

/** `listArguments` gives the arguments after the institution id, once per query shape. */
function defineCase<Arguments extends unknown[] | []>(
  describeRead: (institutionId: string, ...args: Arguments) => Descriptor,
  roles: readonly Role[],
  listArguments: (reader: Member) => NoInfer<Arguments[]>,
): QueryCase {
  return {
    name: describeRead.name,
    roles,
    listDescriptors: (reader) =>
      listArguments(reader).map((args) => describeRead(reader.institutionId, ...args)),
  };
}

function defineUserCase(describeRead: (userId: string, count: number) => Descriptor): QueryCase {
  return {
    name: describeRead.name,
    roles: ROLES,
    listDescriptors: ({ userId }) => [describeRead(userId, 1)],
  };
}

/** One argument list for every combination of the fields' values. */
function combineFilters<Filter extends object>(valuesByField: {
  [Field in keyof Filter]: Filter[Field][];
}): [Filter][] {
  return Object.entries<unknown[]>(valuesByField)
    .reduce<object[]>(
      (filters, [field, values]) =>
        filters.flatMap((filter) => values.map((value) => ({ ...filter, [field]: value }))),
      [{}],
    )
    .map((filter) => [filter as Filter]);
}

function getIdUnlessAdmin({ id, role }: Member): string | null {
  return role === 'admin' ? null : id;
}

function listActionFilters(reader: Member): [actions.ActionFilter][] {
  return combineFilters<actions.ActionFilter>({
    view: ['unfinished', 'overdue', 'inProgress', 'done', 'dropped'],
    viewerId: [getIdUnlessAdmin(reader)],
    ownerId: [null, reader.id],
    today: [date],
  });
}

function listEligibilityFilters(): [EligibilityFilter][] {
  return combineFilters<EligibilityFilter>({
    termId: [termId],
    programmeId: [null, programmeId],
    section: [null, 'A'],
    isEligible: [null, true],
  }).filter(([filter]) => filter.programmeId !== null || filter.section === null);
}

function listDirectoryFilters(): [memberships.DirectoryFilter][] {
  const cohorts = [{}, { programmeId }, { programmeId, batch: '2025', section: null }];
  const filters = combineFilters<memberships.DirectoryFilter>({
    roles: [ROLES],
    view: ['current'],
    searchText: ['', 'adi'],
  });
  return [
    [{ roles: ROLES, view: 'failedInvitations' }],
    ...filters.flatMap(([filter]) =>
      cohorts.map((cohort): [memberships.DirectoryFilter] => [{ ...filter, ...cohort }]),
    ),
  ];
}

function listCourseFilters(): [string, setup.CourseFilter][] {
  return [
    [termId, { kind: 'all' }],
    [termId, { kind: 'withoutFaculty' }],
    [termId, { kind: 'programme', programmeId }],
    [termId, { kind: 'search', text: 'data' }],
  ];
}

/** The faculty member is the notice's author. */
function listReceiptArguments(): [Notice, 'pending'][] {
  const { id, name } = college.faculty;
  return [[{ id: 'notice', author: { id, name } } as Notice, 'pending']];
}

const listNoArguments = (): [][] => [[]];
const listCourseArguments = (): [string][] => [[courseId]];
const listStudentArguments = (): [string][] => [[college.student.id]];
const listReaderArguments = ({ id }: Member): [string][] => [[id]];
const listFacultyTermArguments = (): [string, string][] => [[college.faculty.id, termId]];

const CASES: QueryCase[] = [
  defineCase(accreditation.describePacks, STAFF, ({ role }) =>
    role === 'admin' ? [[{ courseId }], [{ programmeId }]] : [[{ courseId }]],
  ),
  defineCase(accreditation.describeSurveys, ADMIN, () => [[programmeId]]),
  defineCase(actions.describeActions, ROLES, listActionFilters),
  defineCase(actions.describeActionCount, ROLES, listActionFilters),
  defineCase(actions.describeActionComments, ROLES, () => [[actionId]]),
  defineCase(auditEntries.describeAuditEntries, ADMIN, ({ id }) =>
    combineFilters<auditEntries.AuditFilter>({
      category: [null, 'fees'],
      actorId: [null, id],
      before: [null, 1],
    }),
  ),
  defineCase(courses.describeFacultyCourses, STAFF, listFacultyTermArguments),
  defineCase(reports.describeCourseOfferings, STAFF, (reader) => [
    [{ code: 'CS301', programmeId }, getIdUnlessAdmin(reader)],
  ]),
  defineCase(reports.describeStudentHistory, ROLES, listStudentArguments),
  defineCase(eligibility.describeEligibilityStatuses, ADMIN, listEligibilityFilters),
  defineCase(eligibility.describeEligibilityCount, ADMIN, listEligibilityFilters),
  defineCase(feedback.describeFacultyFeedback, STAFF, listFacultyTermArguments),
  defineCase(feedback.describeEarlierFacultyFeedback, STAFF, () => [[college.faculty.id, date]]),
  defineCase(feedback.describeProgrammeFeedback, ADMIN, () => [[programmeId, termId]]),
  defineCase(feedback.describeCourseSkillRatings, STAFF, listCourseArguments),
  defineCase(feedback.describeStudentSkillRatings, ROLES, () => [[college.student.id, termId]]),
  defineCase(fees.describeFeeHeads, ADMIN, listNoArguments),
  defineCase(fees.describeStudentDues, ADMIN_AND_FAMILY, listStudentArguments),
  defineCase(fees.describeNextDues, ADMIN_AND_FAMILY, () => [[college.student.id, 1]]),
  defineCase(fees.describeOverdueDues, ADMIN, () =>
    combineFilters<fees.OverdueFilter>({
      academicYear: [null, 2026],
      programmeId: [null, programmeId],
    }).map(([filter]) => [date, filter]),
  ),
  defineCase(fees.describeStudentPayments, ADMIN_AND_FAMILY, listStudentArguments),
  defineCase(fees.describeDayPayments, ADMIN, () => [[date]]),
  defineCase(fees.describePaymentsByReference, ADMIN, () => [['reference']]),
  defineCase(fees.describeStudentClaims, ADMIN_AND_FAMILY, listStudentArguments),
  defineCase(fees.describePendingClaims, ADMIN, listNoArguments),
  defineCase(fees.describePendingClaimCount, ADMIN, listNoArguments),
  defineCase(fees.describeYearRevenues, ADMIN, listNoArguments),
  defineCase(fees.describeProgrammeRevenues, ADMIN, () => [[2026]]),
  defineCase(latestJob.describeLatestJob, ADMIN, () => [['kind']]),
  defineCase(leave.describeApplicantLeave, ROLES, ({ id, role }) => [
    [role === 'faculty' ? id : college.student.id],
  ]),
  defineCase(leave.describeLeaveInbox, STAFF, ({ id }) => [
    [id, 'waiting' as const],
    [id, 'closed' as const],
  ]),
  defineCase(leave.describeWaitingLeaveCount, STAFF, listReaderArguments),
  defineCase(leave.describeCourseLeave, STAFF, listCourseArguments),
  defineCase(memberships.describeDirectory, ADMIN, listDirectoryFilters),
  defineCase(memberships.describeMemberCount, ADMIN, listDirectoryFilters),
  defineCase(memberships.describeMentees, STAFF, () => [[college.faculty.id]]),
  defineCase(memberships.describeCohorts, ADMIN, () => [[], [programmeId]]),
  defineCase(notices.describePostedNotices, STAFF, (reader) => [[getIdUnlessAdmin(reader)]]),
  defineCase(notices.describeReceivedNotices, ROLES, listReaderArguments),
  defineCase(notices.describeNewestPendingReceipt, ROLES, listReaderArguments),
  defineCase(notices.describeNoticeReceipts, STAFF, listReceiptArguments),
  defineCase(notices.describeNoticeReceiptCount, STAFF, listReceiptArguments),
  defineUserCase(notifications.describeNotifications),
  defineUserCase(notifications.describeUnreadNotifications),
  defineUserCase(notifications.describeUnreadCount),
  defineCase(programmes.describeProgrammes, ROLES, listNoArguments),
  defineCase(recommendations.describeTargetRecommendations, ROLES, ({ id }) => [
    [termId, id],
    [termId, college.student.id],
  ]),
  defineCase(
    recommendations.describeFacultyRecommendations,
    ADMIN,
    (): [string, DashboardScope][] => [
      [termId, { kind: 'institution' }],
      [termId, { kind: 'programme', programmeId }],
      [termId, { kind: 'course', courseId }],
    ],
  ),
  defineCase(reports.describeFacultyCourseReports, STAFF, listFacultyTermArguments),
  defineUserCase(session.describeMembershipSummaries),
  defineCase(session.describeTerms, ROLES, listNoArguments),
  defineCase(setup.describeCourseList, ADMIN, listCourseFilters),
  defineCase(setup.describeCourseCount, ADMIN, listCourseFilters),
  defineCase(setup.describeCoursesWithoutFaculty, ADMIN, () => [[[termId, 'other'], 1]]),
  defineCase(setup.describeAnyCourse, ADMIN, listNoArguments),
  defineCase(setup.describeUnfinishedJobs, ADMIN, () => [[['kind', 'other']]]),
  defineCase(studentRecords.describeCourseRecords, STAFF, listCourseArguments),
  defineCase(yearlyFigures.describeYearlyFigures, ADMIN, listNoArguments),
];

function listExportedQueryNames(): string[] {
  const directory = path.join(ROOT_DIRECTORY, 'app/src/services');
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => source.split(/^(?=export )/m))
    .flatMap((declaration) => [...declaration.matchAll(EXPORTED_QUERY_PATTERN)])
    .map(([, name = '']) => name);
}

function listAllDescriptors(): Descriptor[] {
  return CASES.flatMap(({ roles, listDescriptors }) =>
    roles.flatMap((role) => listDescriptors(college[role])),
  );
}

function getOrderings(descriptor: Descriptor): QueryDescriptor<unknown>['orderBy'] {
  return descriptor.kind === 'query' ? descriptor.orderBy : [];
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  const { institutionId, faculty, student, parent } = college;
  await createCourse(college, { id: courseId });
  await writeStoredDocument(actions.describeAction(institutionId, actionId).path as string, {
    viewerMembershipIds: [faculty.id, student.id, parent.id],
  });
});

test('the table has every query that a service exports', () => {
  expect(CASES.map(({ name }) => name).sort()).toEqual(listExportedQueryNames().sort());
});

test.each(CASES)('the rules allow $name to $roles', async ({ roles, listDescriptors }) => {
  const reads = roles.flatMap((role) =>
    listDescriptors(college[role]).map((descriptor) =>
      fetchRead(getDatabaseAs(college[role]), descriptor),
    ),
  );
  await expect(Promise.all(reads)).resolves.not.toHaveLength(0);
});

test('no query uses a field that is exempt from indexing', () => {
  const config = readIndexConfig();
  const exemptions = listAllDescriptors().flatMap((descriptor) =>
    [...descriptor.where, ...getOrderings(descriptor)].flatMap(([fieldPath]) =>
      findFieldExemptions(config, path.posix.basename(descriptor.path), fieldPath),
    ),
  );
  expect(exemptions).toEqual([]);
});

test('no query sorts by, or gives a range to, a field that the index check takes as an equality', () => {
  const orderedFieldPaths = listAllDescriptors()
    .flatMap((descriptor) => [
      ...descriptor.where.filter(([, operator]) => !EQUALITY_OPERATORS.includes(operator)),
      ...getOrderings(descriptor),
    ])
    .map(([fieldPath]) => fieldPath);
  expect(intersection(orderedFieldPaths, EQUALITY_ONLY_FIELD_PATHS)).toEqual([]);
});
