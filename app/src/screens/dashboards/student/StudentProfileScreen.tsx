import type { Term } from '@sopan/domain/institution/types';
import { formatCohort } from '@sopan/domain/people/cohorts';
import type { Membership } from '@sopan/domain/people/types';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Loaded, NoAccessState } from '../../../components/ReadStates';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { TermPicker, useSelectedTerm } from '../../../components/TermPicker';
import { combineResults } from '../../../hooks/readResult';
import { useDocument } from '../../../hooks/useRead';
import { useOwnCourseReports, useStudentSummary } from '../../../hooks/useReports';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { describeMembership } from '../../../services/memberships';
import { CreateActionButton } from '../cards/CreateActionButton';
import { NoAssessmentsState } from '../cards/NoDataStates';
import { StudentCourseRows, TermProfile } from './ProfileSections';

const AVATAR_SIZE = 52;

interface ProfileProps {
  studentId: string;
  term: Term | null;
}

function OfficeRows({ studentId, term }: ProfileProps): ReactElement | null {
  const { role, isModuleEnabled } = useSession();
  const navigation = useAppNavigation();
  const hasEligibility = isModuleEnabled('eligibility');
  const hasFees = isModuleEnabled('fees');
  if (role === 'faculty' || !(hasEligibility || hasFees)) return null;
  return (
    <RowGroup>
      {hasEligibility && (
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title="Exam eligibility"
          onPress={() => navigation.push('StudentEligibility', { studentId, termId: term?.id })}
        />
      )}
      {hasFees && (
        <ListRow
          icon="wallet"
          tone="warning"
          title="Dues and receipts"
          onPress={() => navigation.push('StudentFees', { studentId })}
        />
      )}
    </RowGroup>
  );
}

function IdentityCard({ student, term }: { student: Membership; term: Term | null }): ReactElement {
  const { id: studentId, name, rollNumber, batch, section, mentor } = student;
  const details = compact([rollNumber, (batch || section) && formatCohort(student)]).join(' · ');
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} size={AVATAR_SIZE} />}
        title={name}
        subtitle={mentor ? `${details}\nMentor: ${mentor.name}` : details}
        trailing={
          term && (
            <CreateActionButton
              subject={{ kind: 'student', studentId, termId: term.id, courseId: null }}
            />
          )
        }
      />
    </Card>
  );
}

function FullProfile({ studentId, term }: ProfileProps): ReactElement {
  const student = useDocument(describeMembership(useSession().institutionId, studentId));
  const summary = useStudentSummary(studentId, term?.id);
  return (
    <Loaded result={combineResults({ student, summary })}>
      {(data) => (
        <>
          <IdentityCard student={data.student} term={term} />
          {term ? (
            <TermProfile studentId={studentId} termId={term.id} summary={data.summary} />
          ) : (
            <NoAssessmentsState isCompact />
          )}
          <OfficeRows studentId={studentId} term={term} />
        </>
      )}
    </Loaded>
  );
}

/** Faculty who are not the mentor see only the courses that they teach the student. */
function TaughtCoursesProfile({ studentId, term }: ProfileProps): ReactElement {
  return (
    <Loaded result={useOwnCourseReports(term?.id)}>
      {(reports) => {
        const courses = reports.flatMap(({ courseId, code, title, students }) =>
          students
            .filter((row) => row.studentId === studentId)
            .map((row) => ({ ...row, courseId, code, title })),
        );
        const [student] = courses;
        if (!student)
          return (
            <NoAccessState message="You neither mentor this student nor teach them in this term." />
          );
        return (
          <>
            <Card>
              <ListRow
                leading={<Avatar name={student.name} size={AVATAR_SIZE} />}
                title={student.name}
                subtitle={student.rollNumber}
              />
            </Card>
            <SectionHeader
              title="In your courses"
              subtitle="The whole profile is for the mentor and the family"
            />
            <StudentCourseRows studentId={studentId} courses={courses} />
          </>
        );
      }}
    </Loaded>
  );
}

export function StudentProfileScreen({ route }: RouteProps<'StudentProfile'>): ReactElement {
  const { studentId, termId } = route.params;
  const { role, membership } = useSession();
  const [term, setTermId] = useSelectedTerm(termId);
  const Profile =
    role === 'faculty' && !membership.menteeIds.includes(studentId)
      ? TaughtCoursesProfile
      : FullProfile;
  return (
    <Screen title="Student profile" picker={<TermPicker termId={term?.id} onChange={setTermId} />}>
      <Profile studentId={studentId} term={term} />
    </Screen>
  );
}
