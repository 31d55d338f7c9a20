import { getPercentage } from '@sopan/domain/numbers';
import { listMarksToEnter } from '@sopan/domain/reports/insights';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Loaded } from '../../../components/ReadStates';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useOwnCourseReports } from '../../../hooks/useReports';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { FacultyCourseCard } from '../../planning/courses/FacultyCourseCard';

const MAX_HOME_COURSE_COUNT = 4;

export function PendingMarksCard(): ReactElement {
  const { currentTerm, today } = useSession();
  const navigation = useAppNavigation();
  return (
    <Loaded result={useOwnCourseReports(currentTerm?.id)} isCompact>
      {(reports) => {
        const [pending, ...otherPending] =
          currentTerm?.status === 'open' ? listMarksToEnter(reports, today) : [];
        if (!pending) {
          return (
            <HeroCard onPress={() => navigation.navigate('Tabs', { screen: 'Courses' })}>
              <Stack gap={2}>
                <Text variant="secondary">Pending marks</Text>
                <Text variant="section">Nothing is waiting</Text>
                <Text variant="secondary">An assessment appears here from the day it is held.</Text>
              </Stack>
            </HeroCard>
          );
        }
        const { assessmentId, name, enteredCount, course } = pending;
        return (
          <HeroCard>
            <Stack gap={2}>
              <Row justify="space-between">
                <Text variant="secondary">Pending marks</Text>
                {otherPending.length > 0 && <Badge label={`${otherPending.length} more`} />}
              </Row>
              <Text variant="title">{name}</Text>
              <Text>{course.title}</Text>
            </Stack>
            <ProgressBar valuePct={getPercentage(enteredCount, course.studentCount)} />
            <Row wraps justify="space-between">
              <Text variant="secondary">{`${enteredCount} of ${formatCount(course.studentCount, 'student')} entered`}</Text>
              <Button
                isPill
                label={enteredCount === 0 ? 'Start' : 'Continue'}
                trailingIcon="arrow-forward"
                onPress={() =>
                  navigation.navigate('MarksEntry', { courseId: course.courseId, assessmentId })
                }
              />
            </Row>
          </HeroCard>
        );
      }}
    </Loaded>
  );
}

export function CoursesCard(): ReactElement {
  const navigation = useAppNavigation();
  const result = useOwnCourseReports(useSession().currentTerm?.id);
  return (
    <Stack>
      <SectionHeader
        title="Your courses"
        action={{
          label: 'View all',
          accessibilityLabel: 'View all courses',
          onPress: () => navigation.navigate('Tabs', { screen: 'Courses' }),
        }}
      />
      <Loaded result={result} isCompact>
        {(reports) =>
          reports.length === 0 ? (
            <EmptyState
              isCompact
              icon="book"
              title="No courses this term"
              message="Your admin assigns courses to you."
            />
          ) : (
            reports
              .slice(0, MAX_HOME_COURSE_COUNT)
              .map((report) => (
                <FacultyCourseCard
                  key={report.courseId}
                  course={{ ...report, id: report.courseId }}
                  report={report}
                />
              ))
          )
        }
      </Loaded>
    </Stack>
  );
}
