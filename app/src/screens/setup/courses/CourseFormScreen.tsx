import type { Course } from '@sopan/domain/courses/types';
import type { Programme } from '@sopan/domain/institution/types';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { SelectField } from '../../../components/form/ChoiceFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { PersonField } from '../../../components/people/PersonPicker';
import { PendingState } from '../../../components/ReadStates';
import { Screen } from '../../../components/Screen';
import { combineResults, createReadyResult, type ReadResult } from '../../../hooks/readResult';
import { useProgrammes } from '../../../hooks/useProgrammes';
import { useDocument } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { describeCourse } from '../../../services/courses';

interface CourseFormProps {
  termId: string;
  programmeId?: string;
  /** Null for a new course. */
  course: Course | null;
  programmes: Programme[];
}

function CourseForm({ termId, programmeId, course, programmes }: CourseFormProps): ReactElement {
  const navigation = useAppNavigation();
  const term = useSession().terms.find(({ id }) => id === termId);
  const onlyProgrammeId = programmes.length === 1 ? programmes[0]?.id : undefined;
  const form = useCommandForm('saveCourse', {
    defaultValues: {
      courseId: course?.id ?? null,
      termId,
      programmeId: course?.programmeId ?? programmeId ?? onlyProgrammeId ?? '',
      code: course?.code ?? '',
      title: course?.title ?? '',
      facultyIds: course?.facultyIds ?? [],
    },
    successMessage: 'Course saved',
    onSuccess: ({ courseId }) =>
      course ? navigation.goBack() : navigation.replace('CourseAdministration', { courseId }),
  });
  return (
    <FormScreen
      title={course ? 'Edit course' : 'New course'}
      subtitle={term?.name}
      form={form}
      submitLabel="Save course"
    >
      {!course && (
        <SelectField
          control={form.control}
          name="programmeId"
          label="Programme"
          options={programmes.map(({ id, name, code }) => ({
            value: id,
            label: name,
            description: code,
          }))}
        />
      )}
      <TextField
        control={form.control}
        name="code"
        label="Course code"
        kind="code"
        placeholder="e.g. CS301"
      />
      <TextField
        control={form.control}
        name="title"
        label="Course title"
        kind="name"
        placeholder="e.g. Data Structures"
      />
      <PersonField
        control={form.control}
        name="facultyIds"
        label="Faculty"
        hint="Each of them can plan the course and enter marks."
        roles={['faculty']}
        isMultiple
      />
      {!course && (
        <Banner
          icon="people"
          title="Students come next"
          message="One course holds all its sections and lab batches, so add it only once."
        />
      )}
    </FormScreen>
  );
}

export function CourseFormScreen({ route, navigation }: RouteProps<'CourseForm'>): ReactElement {
  const { courseId, termId, programmeId } = route.params;
  const { institutionId } = useSession();
  const storedCourse = useDocument(courseId ? describeCourse(institutionId, courseId) : null);
  const course: ReadResult<Course | null> = courseId ? storedCourse : createReadyResult(null);
  const reads = combineResults({ course, programmes: useProgrammes() });
  if (reads.status === 'ready' && reads.data.programmes.length > 0) {
    return <CourseForm termId={termId} programmeId={programmeId} {...reads.data} />;
  }
  return (
    <Screen title="Course">
      {reads.status === 'ready' ? (
        <EmptyState
          icon="school"
          title="Add a programme first"
          message="A course maps its outcomes to its programme's POs."
          action={{ label: 'Go to programmes', onPress: () => navigation.navigate('Programmes') }}
        />
      ) : (
        <PendingState status={reads.status} />
      )}
    </Screen>
  );
}
