import type { Course } from '@sopan/domain/courses/types';
import { formatDate } from '@sopan/domain/dates';
import { matchesStudent } from '@sopan/domain/records/marksView';
import {
  formatGroup,
  formatSession,
  isInGroup,
  listGroups,
  listSessions,
  type StudentGroup,
} from '@sopan/domain/records/sessions';
import {
  addAttendanceTotals,
  getAttendancePct,
  getAttendanceTotal,
  isAttendanceShort,
} from '@sopan/domain/scoring/attendance';
import { formatCount } from '@sopan/domain/text';
import { orderBy } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ChipGroup, type Option } from '../../components/Chip';
import { Dropdown } from '../../components/DropdownPill';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { PendingState } from '../../components/ReadStates';
import { ScrollBody } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { combineResults, createReadyResult } from '../../hooks/readResult';
import {
  type CourseStudent,
  useCourse,
  useCourseStudents,
  useReadOnlyReason,
} from '../../hooks/useCourseData';
import { useTermSettings } from '../../hooks/useReports';
import { useAppNavigation } from '../../navigation/types';
import { NO_MATCH_STATE, NO_STUDENTS_STATE } from '../marks/emptyStates';
import { useSyncProblem } from '../marks/useSyncProblem';
import { AttendanceBar, AttendanceFigure, formatAttendance } from './AttendanceFigure';
import { getGroupFilterProps } from './groupOptions';

type ListName = 'sessions' | 'students';

const LIST_OPTIONS: Option<ListName>[] = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'students', label: 'Students' },
];

interface CourseAttendanceProps {
  course: Course;
  students: CourseStudent[];
}

function CourseAttendance({ course, students }: CourseAttendanceProps): ReactElement {
  const courseId = course.id;
  const navigation = useAppNavigation();
  const minimumPct = useTermSettings(course.termId).minAttendancePct;
  const isEditable = useReadOnlyReason(course) === null;
  const problem = useSyncProblem(courseId);
  const [listName, setListName] = useState<ListName>('sessions');
  const [group, setGroup] = useState<StudentGroup | null>(null);
  const [searchText, setSearchText] = useState('');

  const { groups, sessions, studentRows, pendingCellIds } = useMemo(() => {
    const members = students.filter(({ enrolment }) => !group || isInGroup(enrolment, group));
    const rows = members.map(({ enrolment, cells }) => ({
      enrolment,
      total: getAttendanceTotal(cells),
    }));
    return {
      groups: listGroups(students.map(({ enrolment }) => enrolment)),
      sessions: listSessions(members.map(({ cells }) => cells)),
      studentRows: orderBy(rows, [({ total }) => getAttendancePct(total) ?? Infinity], ['asc']),
      pendingCellIds: new Set(members.flatMap((student) => [...student.pendingCellIds])),
    };
  }, [students, group]);
  const shortCount = studentRows.filter(({ total }) => isAttendanceShort(total, minimumPct)).length;
  const takeAction = {
    label: 'Take attendance',
    icon: 'checkmark-done',
    onPress: () =>
      navigation.navigate('AttendanceSession', { courseId, group: group ?? undefined }),
  } as const;

  const header = (
    <>
      {problem && <Banner {...problem} />}
      {sessions.length > 0 && (
        <HeroCard>
          <AttendanceFigure
            label={group ? formatGroup(group) : 'Class attendance'}
            suffix={`over ${formatCount(sessions.length, 'session')}`}
            total={addAttendanceTotals(studentRows.map(({ total }) => total))}
            minimumPct={minimumPct}
          />
          <Row wraps justify="space-between">
            <Text variant="secondary">
              {`${shortCount > 0 ? formatCount(shortCount, 'student') : 'Nobody'} below ${minimumPct}%`}
            </Text>
            {isEditable && <Button isPill {...takeAction} />}
          </Row>
        </HeroCard>
      )}
      <Row wraps gap={0} justify="space-between">
        <ChipGroup options={LIST_OPTIONS} value={listName} onChange={setListName} />
        {groups.length > 1 && (
          <Dropdown title="Section" {...getGroupFilterProps(groups, group, setGroup)} />
        )}
      </Row>
      {listName === 'students' && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Name or roll number"
        />
      )}
    </>
  );

  if (listName === 'students') {
    return (
      <List
        key={listName}
        header={header}
        result={createReadyResult(
          studentRows.filter(({ enrolment }) => matchesStudent(enrolment, searchText)),
        )}
        getKey={({ enrolment }) => enrolment.studentId}
        getSectionTitle={({ total }) =>
          isAttendanceShort(total, minimumPct) ? `Below ${minimumPct}%` : 'On track'
        }
        renderItem={({ enrolment: { studentId, name, rollNumber }, total }) => (
          <ListRow
            title={name}
            subtitle={`${rollNumber} · ${total.presentCount} of ${total.sessionCount} attended`}
            value={formatAttendance(total, minimumPct)}
            onPress={() =>
              navigation.navigate('StudentAttendance', { studentId, courseId, studentName: name })
            }
          >
            <AttendanceBar total={total} minimumPct={minimumPct} />
          </ListRow>
        )}
        empty={NO_MATCH_STATE}
      />
    );
  }
  return (
    <List
      key={listName}
      header={header}
      result={createReadyResult(sessions)}
      getKey={({ cellId }) => cellId}
      getSectionTitle={({ date }) => formatDate(date, 'MMMM yyyy')}
      renderItem={(session) => (
        <ListRow
          leading={<IconTile text={formatDate(session.date, 'd')} />}
          title={formatSession(session)}
          subtitle={`${formatGroup(session.group)} · ${session.presentCount} of ${session.presentCount + session.absentCount} present`}
          onPress={() =>
            navigation.navigate('AttendanceSession', { courseId, cellId: session.cellId })
          }
        >
          {pendingCellIds.has(session.cellId) && (
            <Badge tone="warning" icon="time" label="Waiting to sync" />
          )}
        </ListRow>
      )}
      empty={{
        icon: 'calendar',
        title: 'No attendance yet',
        message: isEditable
          ? 'Everyone starts as present, so you only tap the absentees. It works without a signal.'
          : "Sessions appear here once the course's faculty take attendance.",
        action: isEditable ? takeAction : undefined,
      }}
    />
  );
}

/** Scrolls by itself. */
export function CourseAttendanceTab({ courseId }: { courseId: string }): ReactElement {
  const result = combineResults({
    course: useCourse(courseId),
    students: useCourseStudents(courseId),
  });
  if (result.status === 'ready' && result.data.students.length > 0) {
    return <CourseAttendance {...result.data} />;
  }
  return (
    <ScrollBody>
      {result.status === 'ready' ? (
        <EmptyState {...NO_STUDENTS_STATE} />
      ) : (
        <PendingState status={result.status} />
      )}
    </ScrollBody>
  );
}
