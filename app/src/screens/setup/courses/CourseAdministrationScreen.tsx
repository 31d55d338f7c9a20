import type { Course, CourseRoster, Enrolment } from '@sopan/domain/courses/types';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import type { Term } from '@sopan/domain/institution/types';
import { compareNaturally } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { PendingState } from '../../../components/ReadStates';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Spinner } from '../../../components/Spinner';
import { Row, Stack } from '../../../components/Stack';
import { combineResults, createReadyResult } from '../../../hooks/readResult';
import { useCommand } from '../../../hooks/useCommand';
import { useDocument } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { describeCourse, describeCourseRoster } from '../../../services/courses';
import { ReopenCourseSheet } from '../terms/ReopenSheets';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { CourseOverview } from './CourseOverview';
import { EnrolmentSheet } from './EnrolmentSheet';
import { EnrolSectionsSheet } from './EnrolSectionsSheet';
import { EnrolStudentsSheet } from './EnrolStudentsSheet';

function getGroupTitle({ status, section }: Enrolment): string {
  if (status === 'withdrawn') return 'Withdrawn';
  return section === null ? 'Students' : `Section ${section}`;
}

/** By section and then roll number, with the withdrawn last. */
function listEnrolments(roster: CourseRoster, searchText: string): Enrolment[] {
  const text = searchText.trim().toLowerCase();
  return Object.values(roster.enrolmentByStudentId)
    .filter(({ name, rollNumber }) => `${name} ${rollNumber}`.toLowerCase().includes(text))
    .sort(
      (left, right) =>
        compareNaturally(getGroupTitle(left), getGroupTitle(right)) ||
        compareNaturally(left.rollNumber, right.rollNumber),
    );
}

interface CourseAdministrationProps {
  course: Course;
  roster: CourseRoster;
  term: Term;
}

function CourseAdministration({ course, roster, term }: CourseAdministrationProps): ReactElement {
  const { id: courseId, code } = course;
  const navigation = useAppNavigation();
  const confirmDeletion = useConfirmDeletion();
  const previewDeletion = useCommand('previewCourseDeletion');
  const deleteCourse = useCommand('deleteCourse', { successMessage: `${code} deleted` });
  const freezeCourse = useCommand('freezeCourse', { successMessage: `${code} frozen again` });
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<'sections' | 'students' | 'reopen' | null>(null);
  const [shownEnrolment, setShownEnrolment] = useState<Enrolment | null>(null);
  const isOpen = isCourseOpen(term, courseId);
  const closeSheet = (): void => setOpenSheet(null);

  async function requestDeletion(): Promise<void> {
    if (!(await confirmDeletion(code, await previewDeletion.execute({ courseId })))) return;
    if ((await deleteCourse.execute({ courseId })).isOk) navigation.goBack();
  }

  return (
    <ListScreen
      title={code}
      subtitle={term.name}
      actions={
        previewDeletion.isPending || deleteCourse.isPending ? (
          <Spinner />
        ) : (
          <OverflowMenu
            items={[
              isOpen && {
                label: 'Edit title and faculty',
                icon: 'create',
                onPress: () => navigation.navigate('CourseForm', { courseId, termId: term.id }),
              },
              {
                label: 'Dashboard',
                icon: 'stats-chart',
                onPress: () =>
                  navigation.navigate('Dashboard', {
                    scope: { kind: 'course', courseId },
                    termId: term.id,
                  }),
              },
              {
                label: 'Delete course',
                icon: 'trash',
                isDestructive: true,
                onPress: () => void requestDeletion(),
              },
            ]}
          />
        )
      }
      header={
        <>
          {term.status === 'closed' && isOpen && (
            <Banner
              tone="warning"
              icon="lock-open"
              message={`Reopened. The rest of ${term.name} is closed.`}
              action={{
                label: 'Freeze',
                isLoading: freezeCourse.isPending,
                onPress: () => void freezeCourse.execute({ courseId }),
              }}
            />
          )}
          {!isOpen && (
            <Banner
              tone="neutral"
              icon="lock-closed"
              message={`${term.name} is closed, so this course is frozen.`}
            />
          )}
          <CourseOverview course={course} roster={roster} term={term} />
          {roster.studentIds.length > 0 && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder="Name or roll number"
            />
          )}
        </>
      }
      result={createReadyResult(listEnrolments(roster, searchText))}
      getKey={({ studentId }) => studentId}
      getSectionTitle={getGroupTitle}
      renderItem={(enrolment) => (
        <ListRow
          leading={<Avatar name={enrolment.name} />}
          title={enrolment.name}
          subtitle={enrolment.rollNumber}
          trailing={
            enrolment.status === 'enrolled' &&
            enrolment.labBatch !== null && (
              <Badge tone="primary" label={`Lab ${enrolment.labBatch}`} />
            )
          }
          hasChevron={isOpen}
          onPress={isOpen ? () => setShownEnrolment(enrolment) : undefined}
        />
      )}
      empty={
        searchText
          ? {
              isCompact: true,
              icon: 'search',
              title: 'Nobody found',
              message: 'Try another name or roll number.',
            }
          : {
              isCompact: true,
              icon: 'people',
              title: 'No students yet',
              message: 'Enrol whole sections, or choose students for an elective.',
            }
      }
      footer={
        isOpen ? (
          <Row>
            <Stack fills>
              <Button
                label="Choose students"
                variant="tinted"
                onPress={() => setOpenSheet('students')}
              />
            </Stack>
            <Stack fills>
              <Button label="Enrol a section" onPress={() => setOpenSheet('sections')} />
            </Stack>
          </Row>
        ) : (
          <Button
            label="Reopen this course"
            icon="lock-open"
            variant="tinted"
            onPress={() => setOpenSheet('reopen')}
          />
        )
      }
    >
      {openSheet === 'sections' && (
        <EnrolSectionsSheet course={course} roster={roster} onClose={closeSheet} />
      )}
      {openSheet === 'students' && (
        <EnrolStudentsSheet
          course={course}
          enrolledStudentIds={roster.enrolledStudentIds}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reopen' && <ReopenCourseSheet course={course} onClose={closeSheet} />}
      {shownEnrolment && (
        <EnrolmentSheet
          course={course}
          enrolment={shownEnrolment}
          onClose={() => setShownEnrolment(null)}
        />
      )}
    </ListScreen>
  );
}

export function CourseAdministrationScreen({
  route,
}: RouteProps<'CourseAdministration'>): ReactElement {
  const { institutionId, terms } = useSession();
  const reads = combineResults({
    course: useDocument(describeCourse(institutionId, route.params.courseId)),
    roster: useDocument(describeCourseRoster(institutionId, route.params.courseId)),
  });
  const term = terms.find(({ id }) => id === reads.data?.course.termId);
  if (reads.status === 'ready' && term) return <CourseAdministration {...reads.data} term={term} />;
  return (
    <Screen title="Course">
      <PendingState status={reads.status === 'ready' ? 'missing' : reads.status} />
    </Screen>
  );
}
