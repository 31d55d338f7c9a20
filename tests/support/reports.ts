import {
  getRecommendationId,
  type Recommendation,
  recommendationCollection,
  type RuleCode,
} from '@sopan/domain/recommendations/types';
import {
  courseReportCollection,
  getProgrammeReportId,
  getStudentReportId,
  institutionReportCollection,
  programmeReportCollection,
  studentReportCollection,
} from '@sopan/domain/reports/types';
import { buildTests } from '@sopan/domain/testing/courseBuilders';

import type { College } from './college';
import { type CourseFixture, createCourse, writeCells } from './courses';
import { waitForDocument } from './database';

/** The paths of the reports that a course of `college.programme` feeds, for `college.student`. */
export function getReportPaths(
  { institutionId, term, programme, student }: College,
  courseId: string,
) {
  return {
    course: courseReportCollection.getDocumentPath(institutionId, courseId),
    student: studentReportCollection.getDocumentPath(
      institutionId,
      getStudentReportId(term.id, student.id),
    ),
    programme: programmeReportCollection.getDocumentPath(
      institutionId,
      getProgrammeReportId(term.id, programme.id),
    ),
    institution: institutionReportCollection.getDocumentPath(institutionId, term.id),
  };
}

export function getRecommendationPath(college: College, ruleCode: RuleCode, targetId: string) {
  const id = getRecommendationId(college.term.id, ruleCode, targetId);
  return recommendationCollection.getDocumentPath(college.institutionId, id);
}

/** Projects `college.student` to 33% from `test1` and `test2`, and returns the mentor's recommendation. */
export async function createAtRiskCourse(
  college: College,
): Promise<{ course: CourseFixture; recommendation: Recommendation; findingId: string }> {
  const course = await createCourse(college, { assessments: buildTests(3) });
  await writeCells(course, { [college.student.id]: { test1: 30, test2: 35 } });
  const recommendation = await waitForDocument(
    getRecommendationPath(college, 'atRisk', college.faculty.id),
    ({ sourceIds }) => sourceIds.includes(course.id),
  );
  return {
    course,
    recommendation,
    findingId: recommendation.findingsBySourceId[course.id]![0]!.id,
  };
}
