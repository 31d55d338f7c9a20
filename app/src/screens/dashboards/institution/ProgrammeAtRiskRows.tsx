import { formatProjection } from '@sopan/domain/reports/insights';
import { listAtRiskStudents, listProgrammeCourses } from '@sopan/domain/reports/programmeResults';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Loaded } from '../../../components/ReadStates';
import { useProgrammeReport } from '../../../hooks/useReports';
import { useAppNavigation } from '../../../navigation/types';
import { AT_RISK_TITLE } from '../cards/ClassForecast';
import { StudentRows } from '../cards/StudentRows';

export function ProgrammeAtRiskRows({
  termId,
  programmeId,
}: {
  termId: string;
  programmeId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Loaded result={useProgrammeReport(termId, programmeId)} isCompact>
      {(report) => (
        <StudentRows
          title={AT_RISK_TITLE}
          students={listAtRiskStudents(report ? listProgrammeCourses(report) : []).map(
            (student) => ({
              ...student,
              subtitle: `${student.rollNumber} · ${student.courseCodes.length > 1 ? formatCount(student.courseCodes.length, 'course') : student.courseCodes[0]}`,
              figure: formatProjection(student),
              tone: 'danger',
            }),
          )}
          onSelect={(studentId) => navigation.push('StudentProfile', { studentId, termId })}
        />
      )}
    </Loaded>
  );
}
