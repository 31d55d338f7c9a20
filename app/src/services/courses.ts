import {
  type Course,
  courseCollection,
  type CoursePlan,
  coursePlanCollection,
  type CourseRoster,
  courseRosterCollection,
} from '@sopan/domain/courses/types';

import {
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type QueryDescriptor,
} from './reads/descriptors';

const MAX_COURSES_PER_FACULTY_TERM = 50;

export function describeCourse(
  institutionId: string,
  courseId: string,
): DocumentDescriptor<Course> {
  return describeDocument(courseCollection.getDocumentPath(institutionId, courseId));
}

export function describeCoursePlan(
  institutionId: string,
  courseId: string,
): DocumentDescriptor<CoursePlan> {
  return describeDocument(coursePlanCollection.getDocumentPath(institutionId, courseId));
}

export function describeCourseRoster(
  institutionId: string,
  courseId: string,
): DocumentDescriptor<CourseRoster> {
  return describeDocument(courseRosterCollection.getDocumentPath(institutionId, courseId));
}

export function describeFacultyCourses(
  institutionId: string,
  facultyId: string,
  termId: string,
): QueryDescriptor<Course> {
  return describeQuery(courseCollection.getPath(institutionId), {
    where: [
      ['facultyIds', 'array-contains', facultyId],
      ['termId', '==', termId],
    ],
    limit: MAX_COURSES_PER_FACULTY_TERM,
  });
}
