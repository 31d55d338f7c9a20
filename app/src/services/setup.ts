import { type Course, courseCollection } from '@sopan/domain/courses/types';
import { type Job, jobCollection } from '@sopan/domain/jobs/types';
import { normalizeSearchText } from '@sopan/domain/people/memberships';

import {
  type CountDescriptor,
  describeCount,
  describeQuery,
  type Filter,
  type QueryDescriptor,
} from './reads/descriptors';

const COURSE_PAGE_SIZE = 30;
const MAX_UNFINISHED_JOB_COUNT = 3;
const WITHOUT_FACULTY: Filter<Course> = ['facultyIds', '==', []];

export type CourseFilter =
  | { kind: 'all' }
  | { kind: 'withoutFaculty' }
  | { kind: 'programme'; programmeId: string }
  | { kind: 'search'; text: string };

function getCourseFilters(filter: CourseFilter): Filter<Course>[] {
  switch (filter.kind) {
    case 'all':
      return [];
    case 'withoutFaculty':
      return [WITHOUT_FACULTY];
    case 'programme':
      return [['programmeId', '==', filter.programmeId]];
    case 'search':
      return [['searchPrefixes', 'array-contains', normalizeSearchText(filter.text)]];
  }
}

/** One page of a term's courses, in code order. */
export function describeCourseList(
  institutionId: string,
  termId: string,
  filter: CourseFilter,
): QueryDescriptor<Course> {
  return describeQuery(courseCollection.getPath(institutionId), {
    where: [['termId', '==', termId], ...getCourseFilters(filter)],
    orderBy: [['code', 'asc']],
    limit: COURSE_PAGE_SIZE,
  });
}

export function describeCourseCount(
  institutionId: string,
  termId: string,
  filter: CourseFilter = { kind: 'all' },
): CountDescriptor {
  return describeCount(courseCollection.getPath(institutionId), [
    ['termId', '==', termId],
    ...getCourseFilters(filter),
  ]);
}

/** `termIds` holds 1 to 30 ids. */
export function describeCoursesWithoutFaculty(
  institutionId: string,
  termIds: string[],
  limit: number,
): QueryDescriptor<Course> {
  return describeQuery(courseCollection.getPath(institutionId), {
    where: [['termId', 'in', termIds], WITHOUT_FACULTY],
    limit,
  });
}

/** At most one document, so that the checklist costs the same in a college of any size. */
export function describeAnyCourse(institutionId: string): QueryDescriptor<Course> {
  return describeQuery(courseCollection.getPath(institutionId), { limit: 1 });
}

/** Newest first. */
export function describeUnfinishedJobs(
  institutionId: string,
  kinds: string[],
): QueryDescriptor<Job> {
  return describeQuery(jobCollection.getPath(institutionId), {
    where: [
      ['kind', 'in', kinds],
      ['status', 'in', ['running', 'failed']],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_UNFINISHED_JOB_COUNT,
  });
}
