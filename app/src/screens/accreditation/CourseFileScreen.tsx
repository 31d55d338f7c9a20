import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { useCommandResult } from '../../hooks/useCommandResult';
import { useCourse } from '../../hooks/useCourseData';
import type { RouteProps } from '../../navigation/types';
import { GenerateButton } from './GenerateButton';
import { ReadinessList } from './ReadinessList';

const TITLE = 'Course file';

export function CourseFileScreen({ route, navigation }: RouteProps<'CourseFile'>): ReactElement {
  const { courseId } = route.params;
  const course = useCourse(courseId);
  const readiness = useCommandResult('getCourseFileReadiness', { courseId });
  if (course.status !== 'ready') {
    return (
      <Screen title={TITLE}>
        <PendingState status={course.status} />
      </Screen>
    );
  }

  const subtitle = `${course.data.code} ${course.data.title}`;
  const openFiles = (): void => navigation.navigate('Packs', { owner: { courseId }, subtitle });
  return (
    <Screen
      title={TITLE}
      subtitle={subtitle}
      isScrollable={false}
      footer={
        <GenerateButton
          commandName="generateCourseFile"
          input={{ courseId }}
          isDisabled={readiness.status !== 'ready'}
          onStarted={openFiles}
        />
      }
    >
      <ReadinessList result={readiness} programmeId={course.data.programmeId}>
        <ListRow
          icon="albums"
          title="Generated files"
          subtitle="Outcomes, questions, attainment and marks"
          onPress={openFiles}
        />
      </ReadinessList>
    </Screen>
  );
}
