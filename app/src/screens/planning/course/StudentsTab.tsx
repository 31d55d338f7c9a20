import type { Enrolment } from '@sopan/domain/courses/types';
import { getTermSettings } from '@sopan/domain/institution/terms';
import { formatPercentage } from '@sopan/domain/numbers';
import { AT_RISK_PCT, isAtRisk } from '@sopan/domain/prediction';
import { matchesStudent } from '@sopan/domain/records/marksView';
import { type ScoredStudent, scoreStudent } from '@sopan/domain/reports/studentCourseResult';
import { getAttendancePct, isAttendanceShort } from '@sopan/domain/scoring/attendance';
import { getMarksPct } from '@sopan/domain/scoring/marksTotals';
import { formatList } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { FilterChips } from '../../../components/Chip';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { mapResult } from '../../../hooks/readResult';
import { useCourseStudents } from '../../../hooks/useCourseData';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import type { PlanData } from '../usePlanData';

interface StudentFilter {
  label: string;
  isIncluded: (student: ScoredStudent) => boolean;
}

function describeEnrolment({ rollNumber, section, labBatch }: Enrolment): string {
  return compact([rollNumber, section && `Section ${section}`, labBatch]).join(' · ');
}

/** Scored on the phone from the course's cached records, so that the list also works offline. */
export function StudentsTab({ course, plan }: PlanData): ReactElement {
  const navigation = useAppNavigation();
  const { institution, terms, role, isModuleEnabled } = useSession();
  const term = terms.find(({ id }) => id === course.termId);
  const settings = term ? getTermSettings(institution, term) : institution.settings;
  const courseStudents = useCourseStudents(course.id);
  const [searchText, setSearchText] = useState('');
  const [filterLabel, setFilterLabel] = useState('All');
  const students = useMemo(
    () =>
      mapResult(courseStudents, (rows) =>
        rows.map(({ enrolment, cells }) =>
          scoreStudent({ course, plan, settings }, enrolment, cells),
        ),
      ),
    [courseStudents, course, plan, settings],
  );

  const isShort = ({ result }: ScoredStudent): boolean =>
    isModuleEnabled('attendance') &&
    isAttendanceShort(result.attendance, settings.minAttendancePct);
  const filters: StudentFilter[] = [
    { label: 'All', isIncluded: () => true },
    { label: 'At risk', isIncluded: ({ result }) => isAtRisk(result.prediction) },
    { label: 'Low attendance', isIncluded: isShort },
    ...(course.sections.length > 1 ? course.sections : []).map((section) => ({
      label: `Section ${section}`,
      isIncluded: ({ enrolment }: ScoredStudent) => enrolment.section === section,
    })),
  ];
  const filterOptions = filters.flatMap(({ label, isIncluded }) => {
    const count = students.data?.filter(isIncluded).length ?? 0;
    return count > 0 || label === filterLabel
      ? [{ value: label, label: `${label} · ${count}` }]
      : [];
  });
  const filter = filters.find(({ label }) => label === filterLabel);

  function renderStudent(student: ScoredStudent): ReactElement {
    const { enrolment, result } = student;
    const scorePct = getMarksPct(result.total);
    const attendancePct = getAttendancePct(result.attendance) ?? 0;
    const hasBadges = isAtRisk(result.prediction) || isShort(student);
    return (
      <ListRow
        leading={<Avatar name={enrolment.name} />}
        title={enrolment.name}
        subtitle={describeEnrolment(enrolment)}
        hasChevron={false}
        value={scorePct === null ? undefined : formatPercentage(scorePct, [AT_RISK_PCT])}
        onPress={() =>
          navigation.navigate('StudentCourse', {
            studentId: enrolment.studentId,
            courseId: course.id,
          })
        }
      >
        {hasBadges && (
          <Row wraps gap={spacing.xs}>
            {isAtRisk(result.prediction) && <Badge label="At risk" tone="danger" />}
            {isShort(student) && (
              <Badge
                label={`Attendance ${formatPercentage(attendancePct, [settings.minAttendancePct])}`}
                tone="warning"
              />
            )}
          </Row>
        )}
      </ListRow>
    );
  }

  const enrolAction = {
    label: 'Enrol students',
    onPress: () => navigation.navigate('CourseAdministration', { courseId: course.id }),
  };
  const facultyNames = formatList(course.faculty.map(({ name }) => name));
  const facultyText = facultyNames && `Taught by ${facultyNames}. `;
  const hasStudents = course.studentCount > 0;
  return (
    <List
      result={mapResult(students, (rows) =>
        rows.filter(
          (student) => filter?.isIncluded(student) && matchesStudent(student.enrolment, searchText),
        ),
      )}
      getKey={({ enrolment }) => enrolment.studentId}
      renderItem={renderStudent}
      header={
        hasStudents && (
          <Stack gap={spacing.xs}>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder="Name or roll number"
            />
            <FilterChips options={filterOptions} value={filterLabel} onChange={setFilterLabel} />
            <Text variant="caption">{`${facultyText}Percentages are of the marks so far.`}</Text>
          </Stack>
        )
      }
      empty={
        hasStudents
          ? {
              icon: 'search',
              title: 'No student matches',
              message: 'Try another name, roll number or filter.',
            }
          : {
              icon: 'people',
              title: 'No students yet',
              message: 'An admin enrols students by section.',
              action: role === 'admin' ? enrolAction : undefined,
            }
      }
    />
  );
}
