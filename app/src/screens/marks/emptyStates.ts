import type { EmptyStateProps } from '../../components/EmptyState';

export const NO_STUDENTS_STATE: EmptyStateProps = {
  icon: 'people',
  title: 'No students yet',
  message: 'An admin needs to enrol students in this course first.',
};

export const NO_MATCH_STATE: EmptyStateProps = {
  icon: 'search',
  title: 'No student matches',
  message: 'Check the name or roll number, and the section.',
};
