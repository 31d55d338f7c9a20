import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { DEFAULT_FORM_ITEMS } from '@sopan/domain/feedback/defaultForms';
import { publishFeedback } from '@sopan/functions/feedback/publishFeedback';

import type { Member } from './college';
import type { CourseFixture } from './courses';
import { createTestDependencies, dispatchCommandAs } from './dependencies';

type FeedbackInput = CommandInput<'submitCourseFeedback'>;

/** Answers the default form. An item or CO that is not in `ratingById` gets 4. */
export function buildFeedbackInput(
  course: CourseFixture,
  ratingById: Record<string, number> = {},
  comment = '',
): FeedbackInput {
  const buildAnswer = ({ id }: { id: string }) => ({ id, rating: ratingById[id] ?? 4 });
  return {
    courseId: course.id,
    ratings: DEFAULT_FORM_ITEMS.course.map(buildAnswer),
    confidences: course.outcomes.map(buildAnswer),
    comment,
  };
}

/** Submits `input` as each student in turn, and publishes without waiting for the trigger. */
export async function submitFeedbackAs(students: Member[], input: FeedbackInput): Promise<void> {
  const dependencies = createTestDependencies();
  for (const student of students) {
    await dispatchCommandAs(dependencies, student, 'submitCourseFeedback', input);
  }
  if (students[0]) await publishFeedback(students[0].institutionId, input.courseId);
}
