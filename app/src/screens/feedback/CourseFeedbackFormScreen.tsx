import type { CommandInput } from '@sopan/domain/commands/commandTable';
import type { Course, CoursePlan } from '@sopan/domain/courses/types';
import { createCompleteFeedbackSchema } from '@sopan/domain/feedback/answers';
import { type FeedbackItem, PUBLICATION_BATCH_SIZE } from '@sopan/domain/feedback/types';
import { formatList } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { combineResults } from '../../hooks/readResult';
import { useExecuteCommand } from '../../hooks/useCommand';
import { useCourse, useCoursePlan } from '../../hooks/useCourseData';
import { useFormItems } from '../../hooks/useFeedback';
import { type RouteProps, useAppNavigation } from '../../navigation/types';
import { RatingListField } from './RatingListField';

const AGREEMENT_LABELS = ['Strongly disagree', 'Disagree', 'Neutral', 'Agree', 'Strongly agree'];
const CONFIDENCE_LABELS = ['Not at all', 'A little', 'Somewhat', 'Mostly', 'Fully'];

interface CourseFeedbackFormProps {
  course: Course;
  plan: CoursePlan;
  items: FeedbackItem[];
}

function CourseFeedbackForm({ course, plan, items }: CourseFeedbackFormProps): ReactElement {
  const navigation = useAppNavigation();
  const submitFeedback = useExecuteCommand('submitCourseFeedback');
  const outcomes = plan.outcomes.map(({ id, code, statement }) => ({ id, label: code, statement }));
  const form = useSubmitForm<CommandInput<'submitCourseFeedback'>>({
    schema: createCompleteFeedbackSchema(items, outcomes),
    defaultValues: { courseId: course.id, ratings: [], confidences: [], comment: '' },
    onSubmit: submitFeedback,
    successMessage: 'Thank you. Your feedback was sent without your name.',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={course.title}
      subtitle={compact([course.code, formatList(course.faculty.map(({ name }) => name))]).join(
        ' · ',
      )}
      form={form}
      submitLabel="Send feedback"
    >
      <Banner
        icon="lock-closed"
        title="Nobody sees your name or your ratings"
        message={`Faculty and management see only class averages, in steps of ${PUBLICATION_BATCH_SIZE} responses. You can send this once.`}
      />
      <RatingListField
        control={form.control}
        name="ratings"
        label="How much do you agree?"
        questions={items}
        ratingLabels={AGREEMENT_LABELS}
      />
      {outcomes.length > 0 && (
        <RatingListField
          control={form.control}
          name="confidences"
          label="How confident are you?"
          questions={outcomes}
          ratingLabels={CONFIDENCE_LABELS}
        />
      )}
      <TextField
        control={form.control}
        name="comment"
        label="Comment (optional)"
        kind="multiline"
        hint="Management reads comments without names; this course's faculty cannot. Leave out anything that identifies you."
      />
    </FormScreen>
  );
}

export function CourseFeedbackFormScreen({
  route,
}: RouteProps<'CourseFeedbackForm'>): ReactElement {
  const { courseId } = route.params;
  const result = combineResults({
    course: useCourse(courseId),
    plan: useCoursePlan(courseId),
    items: useFormItems('course'),
  });
  if (result.status === 'ready') return <CourseFeedbackForm {...result.data} />;
  return (
    <Screen title="Course feedback">
      <PendingState status={result.status} />
    </Screen>
  );
}
