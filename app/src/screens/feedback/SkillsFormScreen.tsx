import { keepCurrentAnswers } from '@sopan/domain/feedback/answers';
import type { FeedbackItem } from '@sopan/domain/feedback/types';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { useCommandForm } from '../../components/form/useCommandForm';
import { useConfirmDiscard } from '../../components/form/useDiscardGuard';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { combineResults } from '../../hooks/readResult';
import { type RatedStudent, useClassSkills } from '../../hooks/useClassSkills';
import { useFormItems } from '../../hooks/useFeedback';
import type { RouteProps } from '../../navigation/types';
import { RatingListField } from './RatingListField';

const SKILL_LABELS = ['Beginning', 'Developing', 'Capable', 'Strong', 'Outstanding'];

interface SkillsFormProps {
  courseId: string;
  student: RatedStudent;
  items: FeedbackItem[];
  position: string;
  isLast: boolean;
  /** Opens the next student, or leaves after the last one. */
  onFinish: () => void;
}

function SkillsForm({
  courseId,
  student,
  items,
  position,
  isLast,
  onFinish,
}: SkillsFormProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const form = useCommandForm('rateStudentSkills', {
    defaultValues: {
      courseId,
      studentId: student.studentId,
      ratings: keepCurrentAnswers(student.rating?.items ?? [], items),
    },
    onSuccess: onFinish,
  });

  async function skipStudent(): Promise<void> {
    if (!form.hasUnsavedChanges() || (await confirmDiscard())) onFinish();
  }

  return (
    <FormScreen
      title={student.name}
      subtitle={`${student.rollNumber} · ${position}`}
      actions={
        !isLast && (
          <Button label="Skip" variant="secondary" isPill onPress={() => void skipStudent()} />
        )
      }
      form={form}
      submitLabel={isLast ? 'Save and finish' : 'Save and next'}
    >
      <RatingListField
        control={form.control}
        name="ratings"
        label="Skills"
        questions={items}
        ratingLabels={SKILL_LABELS}
        isSkippable
      />
      <Text variant="caption">
        Leave out a skill that you have not seen. Tap a rating again to clear it.
      </Text>
    </FormScreen>
  );
}

export function SkillsFormScreen({ route, navigation }: RouteProps<'SkillsForm'>): ReactElement {
  const { courseId, studentId } = route.params;
  const result = combineResults({
    students: useClassSkills(courseId),
    items: useFormItems('skills'),
  });
  const { students = [], items = [] } = result.data ?? {};
  const index = students.findIndex((student) => student.studentId === studentId);
  const student = students[index];
  if (!student) {
    return (
      <Screen title="Student skills">
        <PendingState status={result.status === 'ready' ? 'missing' : result.status} />
      </Screen>
    );
  }

  const nextStudent = students.slice(index + 1).find(({ rating }) => !rating);
  return (
    <SkillsForm
      // A changed rubric restarts the form, which would otherwise hold answers that it cannot show.
      key={[studentId, ...items.map(({ id }) => id)].join()}
      courseId={courseId}
      student={student}
      items={items}
      position={`${index + 1} of ${students.length}`}
      isLast={!nextStudent}
      onFinish={() =>
        nextStudent
          ? navigation.setParams({ studentId: nextStudent.studentId })
          : navigation.goBack()
      }
    />
  );
}
