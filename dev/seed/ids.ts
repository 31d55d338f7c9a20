/** Ids that stay the same in every seed, for screenshot scenes and deep links. */
export const SEED_IDS = {
  institution: 'kaveri',
  emptyInstitution: 'nilgiri',
  currentTerm: 'current-term',
  pastTerm: 'past-term',
  programme: 'cse',
  otherProgramme: 'ece',
  admin: 'principal',
  faculty: 'faculty-1',
  /** Improving; a mentee of `faculty` and a child of `parent`. */
  student: 'cse-001',
  /** At risk and short of attendance; a mentee of `faculty`. */
  strugglingStudent: 'cse-002',
  strongStudent: 'cse-003',
  fallingStudent: 'cse-004',
  /** At risk; has the longest name. */
  longNamedStudent: 'cse-052',
  /** The other child of `parent`. */
  sibling: 'ece-001',
  parent: 'parent-1',
  /** These three are taught by `faculty`. */
  course: 'cs501',
  labCourse: 'cs504',
  pastCourse: 'cs301',
  /** Has the longest title, and the faculty member with the longest name. */
  longNamedCourse: 'cs503',
  /** These two are assessments of `course`. */
  eitherOrAssessment: 'midterm1',
  halfEnteredAssessment: 'midterm2',
} as const;

export const LOGIN_DESCRIPTIONS = {
  admin: 'management of Kaveri Institute',
  faculty: 'teaches two courses and mentors 20 students',
  student: 'an improving student',
  struggling: 'a student at risk',
  parent: 'has two children at the college',
  hod: 'holds two roles, management and faculty',
  newadmin: 'invited to a college that is still empty',
};

export type LoginName = keyof typeof LOGIN_DESCRIPTIONS;

export function getSeedEmail(localPart: string): string {
  return `${localPart}@sopan.test`;
}
