import { compact } from 'es-toolkit';

import { combineResults, mapResult, type ReadResult } from '../../hooks/readResult';
import { useHasFeeHeads } from '../../hooks/useHasFeeHeads';
import { useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeDirectory } from '../../services/memberships';
import { describeProgrammes } from '../../services/programmes';
import { describeAnyCourse } from '../../services/setup';

export interface SetupStep {
  title: string;
  subtitle: string;
  isDone: boolean;
  routeName: 'InstitutionSettings' | 'Terms' | 'Programmes' | 'People' | 'CourseList' | 'FeeHeads';
}

interface SetupProgress {
  steps: SetupStep[];
  hasCourses: boolean;
}

export function useSetupSteps(): ReadResult<SetupProgress> {
  const { institution, institutionId, currentTerm, isModuleEnabled } = useSession();
  const reads = combineResults({
    programmes: useQuery(describeProgrammes(institutionId, 1)),
    faculty: useQuery(describeDirectory(institutionId, { roles: ['faculty'] }, 1)),
    students: useQuery(describeDirectory(institutionId, { roles: ['student'] }, 1)),
    courses: useQuery(describeAnyCourse(institutionId)),
    hasFeeHeads: useHasFeeHeads(),
  });
  return mapResult(reads, ({ programmes, faculty, students, courses, hasFeeHeads }) => {
    const missingRoles = compact([
      faculty.length === 0 && 'faculty',
      students.length === 0 && 'students',
    ]);
    const hasCourses = courses.length > 0;
    const steps = compact<SetupStep | false>([
      {
        title: 'Name, logo and thresholds',
        subtitle: institution.isReviewed ? 'Done' : 'Make the app your own',
        isDone: institution.isReviewed,
        routeName: 'InstitutionSettings',
      },
      {
        title: 'Add a term',
        subtitle: currentTerm?.name ?? 'The semester that you are teaching',
        isDone: currentTerm !== null,
        routeName: 'Terms',
      },
      {
        title: 'Add a programme',
        subtitle: programmes[0]?.name ?? 'Start from the NBA outcomes',
        isDone: programmes.length > 0,
        routeName: 'Programmes',
      },
      {
        title: 'Invite people',
        subtitle:
          ['Done', `Now add your ${missingRoles[0]}`][missingRoles.length] ??
          'From a spreadsheet, or one by one',
        isDone: missingRoles.length === 0,
        routeName: 'People',
      },
      {
        title: 'Add courses',
        subtitle: hasCourses ? 'Done' : 'Assign faculty and students',
        isDone: hasCourses,
        routeName: 'CourseList',
      },
      isModuleEnabled('fees') && {
        title: 'Set fee heads',
        subtitle: hasFeeHeads ? 'Done' : 'Tuition, exam, hostel',
        isDone: hasFeeHeads,
        routeName: 'FeeHeads',
      },
    ]);
    return { steps, hasCourses };
  });
}
