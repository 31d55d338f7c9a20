import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/ReadStates';
import { useStudentSummary } from '../../../hooks/useReports';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { CreativeQuotientTile } from '../student/CreativeQuotientTile';
import { ProjectionHero } from '../student/ProjectionHero';

export function TermTrendCard(): ReactElement | null {
  const { studentId, currentTerm } = useSession();
  const navigation = useAppNavigation();
  const result = useStudentSummary(studentId, currentTerm?.id);
  if (studentId === null) return null;
  const openForecast = (): void =>
    navigation.navigate('Dashboard', { scope: { kind: 'student', studentId }, view: 'forecast' });
  return (
    <Loaded result={result} isCompact>
      {(summary) => <ProjectionHero summary={summary} onPress={openForecast} />}
    </Loaded>
  );
}

export function CreativeQuotientCard(): ReactElement | null {
  const { studentId, currentTerm } = useSession();
  const navigation = useAppNavigation();
  const result = useStudentSummary(studentId, currentTerm?.id);
  if (studentId === null) return null;
  return (
    <Loaded result={result} isCompact>
      {(summary) => (
        <CreativeQuotientTile
          summary={summary}
          onPress={() => navigation.navigate('StudentProfile', { studentId })}
        />
      )}
    </Loaded>
  );
}

export function StudentProfileRow(): ReactElement {
  const { role, student } = useSession();
  const navigation = useAppNavigation();
  const possessive = role === 'student' ? 'Your' : `${student?.name}’s`;
  return (
    <ListRow
      icon="ribbon"
      title="Student profile"
      subtitle={
        student ? `${possessive} strengths and areas to improve` : 'No child is linked to you yet'
      }
      onPress={
        student ? () => navigation.navigate('StudentProfile', { studentId: student.id }) : undefined
      }
    />
  );
}
