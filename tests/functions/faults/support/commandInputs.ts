import { type CommandName, commandTable } from '@sopan/domain/commands/commandTable';
import { addCalendarDays } from '@sopan/domain/dates';
import { getAcademicYear } from '@sopan/domain/fees/academicYears';
import { DEFAULT_FORM_ITEMS } from '@sopan/domain/feedback/defaultForms';
import type { UploadedFile } from '@sopan/domain/files/types';
import type { Role } from '@sopan/domain/people/types';
import { pick } from 'es-toolkit';

import type { Member } from '../../../support/college';
import { buildFeedbackInput } from '../../../support/feedback';
import { buildPng } from '../../../support/png';
import { generateInput, type Input } from './generateInput';
import type { PopulatedCollege } from './populatedCollege';

/** The default is the command's first role. */
const ROLE_OVERRIDES: Partial<Record<CommandName, Role>> = {
  acknowledgeNotice: 'student',
  dismissFindings: 'faculty',
};

/**
 * Ids that a command accepts without looking them up, because it only filters by them, compares
 * them or skips the unknown ones.
 */
export const UNCHECKED_ID_PATHS: Partial<Record<CommandName, string[]>> = {
  dismissFindings: ['findingIds.0'],
  exportEligibility: ['programmeId'],
  exportOverdueDues: ['programmeId'],
  previewBatchDues: ['programmeId'],
  rollOverCourses: ['groups.0.programmeId'],
  setMappingStrengths: ['cells.0.poId'],
  updateItem: ['original.coIds.0'],
};

function buildCsvFile(...lines: string[]): UploadedFile {
  return { fileName: 'sheet.csv', base64: Buffer.from(lines.join('\n')).toString('base64') };
}

/** What a field of this name means in every command. */
function getFieldValues(college: PopulatedCollege): Input {
  const { today, student, faculty, course, assessment, outcome, due, programme } = college;
  return {
    ...college.institution.settings,
    ...pick(college, ['actionId', 'claimId', 'leaveRequestId', 'noticeId', 'paymentId']),
    ...pick(college, ['packId', 'recordId', 'surveyId']),
    approverId: faculty.id,
    assessmentId: assessment.id,
    assessmentIds: [assessment.id],
    choiceGroupId: college.choiceGroup.id,
    coId: outcome.id,
    coIds: [outcome.id],
    courseId: course.id,
    dueId: college.unpaidDue.id,
    dueIds: [due.id],
    facultyIds: [faculty.id],
    feeHeadId: due.feeHeadId,
    groupId: college.group.id,
    itemId: assessment.items[0]?.id,
    jobId: college.exportJobId,
    membershipId: student.id,
    mentorId: faculty.id,
    outcomeId: programme.outcomes[1]?.id,
    ownerId: faculty.id,
    parentId: college.parent.id,
    poId: programme.outcomes[1]?.id,
    programmeId: programme.id,
    recommendationId: college.recommendation.id,
    sourceTermId: college.term.id,
    studentId: student.id,
    studentIds: [student.id],
    termId: college.term.id,

    academicYear: getAcademicYear(today),
    amountPaise: 10_000,
    batch: student.batch,
    date: today,
    dueDate: today,
    dueDates: [today],
    email: 'new.member@sopan.test',
    fromDate: today,
    paidOn: today,
    section: student.section,
    sections: [student.section],
    subject: { kind: 'co', courseId: course.id, coId: outcome.id },
    toDate: today,
    year: getAcademicYear(today),
  };
}

/** The values without which a command would refuse the generated input. */
function getInputOverrides(college: PopulatedCollege): Partial<Record<CommandName, Input>> {
  const { today, course, assessment, outcome, group, recommendation, students, programme } =
    college;
  const questions = assessment.items.slice(0, 2).map(({ id }) => ({ itemIds: [id] }));
  const courseFile = buildCsvFile('Code,Title,Faculty', 'CS400,Compilers,Farida Iyer');
  const duesFile = buildCsvFile('Roll No,Fee head,Amount,Due date', `CS001,Library,500,${today}`);
  const facultyFile = buildCsvFile('Name,Designation,Gender', 'Farida Iyer,Professor,Female');
  const roster = { file: buildCsvFile('Roll No,Name', 'CS900,Gautam Das'), role: 'student' };
  const { confidences, ratings } = buildFeedbackInput(course);
  return {
    getDataExportLink: { partIndex: 0 },
    getActionDraft: { actionId: null },
    createAction: { source: null },
    dismissFindings: { findingIds: [recommendation.findingsBySourceId[course.id]?.[0]?.id] },
    previewCourseImport: { file: courseFile },
    importCourses: { file: courseFile },
    rollOverCourses: { targetTermId: college.emptyTerm.id, sourceBatch: '2025' },
    deleteCourse: { courseId: college.emptyCourse.id },
    saveFeedbackForm: { items: DEFAULT_FORM_ITEMS.course },
    submitCourseFeedback: { ratings, confidences },
    rateStudentSkills: { ratings: [{ id: DEFAULT_FORM_ITEMS.skills[0]?.id, rating: 4 }] },
    deleteFeeHead: { feeHeadId: college.unusedFeeHeadId },
    previewDuesImport: { file: duesFile },
    importDues: { file: duesFile },
    saveInstitutionProfile: { brandColor: '#0F766E' },
    saveLogo: { file: { fileName: 'logo.png', base64: buildPng(8).toString('base64') } },
    saveCardOrder: { cardIds: ['atRisk'] },
    saveTerm: { startDate: today, endDate: addCalendarDays(today, 90) },
    reopenTerm: { termId: college.closedTerm.id },
    reopenCourse: { courseId: college.frozenCourse.id },
    freezeCourse: { courseId: college.reopenedCourseId },
    deleteTerm: { termId: college.emptyTerm.id },
    deleteProgramme: { programmeId: college.emptyProgramme.id },
    addNbaOutcomes: { programmeId: college.emptyProgramme.id },
    readMarksFile: { file: buildCsvFile('Roll No,Q1', 'CS001,7') },
    importMarks: { newItems: [], eitherOrPairs: [], labels: ['Q1'], marks: [7] },
    postNotice: { audienceKind: 'course', audienceId: course.id },
    invitePerson: { role: 'student', childId: null },
    updatePerson: { role: 'student' },
    restorePerson: { membershipId: college.removedStudent.id },
    linkParent: { studentId: students[1]?.id },
    previewRosterImport: roster,
    startRosterImport: roster,
    saveCourseOutcome: { original: pick(outcome, ['id', 'code', 'statement']) },
    deleteCourseOutcome: { coId: college.unusedOutcome.id },
    saveAssessment: { original: pick(assessment, ['id', 'name', 'kind', 'date', 'weightPct']) },
    saveAssessmentGroup: { original: null },
    deleteAssessmentGroup: { groupId: group.id },
    updateItem: { original: assessment.items[0] },
    saveChoiceGroup: { questions, original: null },
    copyCoursePlan: { courseId: college.emptyCourse.id, sourceCourseId: course.id },
    lockAssessment: { assessmentId: college.markedAssessment.id },
    getPackReadiness: { batch: null },
    generatePack: { batch: null },
    saveSurvey: { maxRating: 5, averageByPoId: { [programme.outcomes[0]!.id]: 4 } },
    saveYearlyFigures: {
      tableId: 'facultyStrength',
      scopeId: programme.id,
      values: { professorCount: 3 },
    },
    saveFacultyRecord: { values: { name: 'Farida Iyer' } },
    previewFacultyImport: { file: facultyFile },
    importFacultyTable: { file: facultyFile },
    reopenAssessment: { assessmentId: college.lockedAssessment.id },
  };
}

/** Input that `commandName` accepts from `getCaller`'s member of `college`. */
export function buildCommandInput(college: PopulatedCollege, commandName: CommandName): Input {
  const valueByName = { ...getFieldValues(college), ...getInputOverrides(college)[commandName] };
  return generateInput(commandTable[commandName].schema, valueByName);
}

export function getCaller(college: PopulatedCollege, commandName: CommandName): Member {
  return college[ROLE_OVERRIDES[commandName] ?? commandTable[commandName].roles[0]!];
}
