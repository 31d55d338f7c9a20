import type { CalendarDate } from '@sopan/domain/dates';
import {
  type FeedbackComments,
  feedbackCommentsCollection,
  type FeedbackForm,
  feedbackFormCollection,
  type FeedbackFormKind,
  type FeedbackReport,
  feedbackReportCollection,
  type SkillRating,
  skillRatingCollection,
} from '@sopan/domain/feedback/types';
import { MAX_STUDENTS_PER_COURSE } from '@sopan/domain/courses/types';

import {
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type QueryDescriptor,
} from './reads/descriptors';

const MAX_COURSES_PER_PERSON = 20;
const MAX_COURSES_PER_PROGRAMME = 200;

export function describeFeedbackForm(
  institutionId: string,
  kind: FeedbackFormKind,
): DocumentDescriptor<FeedbackForm> {
  return describeDocument(feedbackFormCollection.getDocumentPath(institutionId, kind));
}

export function describeFeedbackReport(
  institutionId: string,
  courseId: string,
): DocumentDescriptor<FeedbackReport> {
  return describeDocument(feedbackReportCollection.getDocumentPath(institutionId, courseId));
}

export function describeFeedbackComments(
  institutionId: string,
  courseId: string,
): DocumentDescriptor<FeedbackComments> {
  return describeDocument(feedbackCommentsCollection.getDocumentPath(institutionId, courseId));
}

export function describeFacultyFeedback(
  institutionId: string,
  facultyId: string,
  termId: string,
): QueryDescriptor<FeedbackReport> {
  return describeQuery(feedbackReportCollection.getPath(institutionId), {
    where: [
      ['facultyIds', 'array-contains', facultyId],
      ['termId', '==', termId],
    ],
    limit: MAX_COURSES_PER_PERSON,
  });
}

/** The reports of terms that started before `startDate`, newest first. */
export function describeEarlierFacultyFeedback(
  institutionId: string,
  facultyId: string,
  startDate: CalendarDate,
): QueryDescriptor<FeedbackReport> {
  return describeQuery(feedbackReportCollection.getPath(institutionId), {
    where: [
      ['facultyIds', 'array-contains', facultyId],
      ['termStartDate', '<', startDate],
    ],
    orderBy: [['termStartDate', 'desc']],
    limit: MAX_COURSES_PER_PERSON,
  });
}

export function describeProgrammeFeedback(
  institutionId: string,
  programmeId: string,
  termId: string,
): QueryDescriptor<FeedbackReport> {
  return describeQuery(feedbackReportCollection.getPath(institutionId), {
    where: [
      ['programmeId', '==', programmeId],
      ['termId', '==', termId],
    ],
    limit: MAX_COURSES_PER_PROGRAMME,
  });
}

export function describeCourseSkillRatings(
  institutionId: string,
  courseId: string,
): QueryDescriptor<SkillRating> {
  return describeQuery(skillRatingCollection.getPath(institutionId), {
    where: [['courseId', '==', courseId]],
    limit: MAX_STUDENTS_PER_COURSE,
  });
}

export function describeStudentSkillRatings(
  institutionId: string,
  studentId: string,
  termId: string,
): QueryDescriptor<SkillRating> {
  return describeQuery(skillRatingCollection.getPath(institutionId), {
    where: [
      ['studentId', '==', studentId],
      ['termId', '==', termId],
    ],
    limit: MAX_COURSES_PER_PERSON,
  });
}
