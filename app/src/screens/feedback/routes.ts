import type { FeedbackFormKind } from '@sopan/domain/feedback/types';

export type FeedbackRoutes = {
  CoursesToRate: undefined;
  CourseFeedbackForm: { courseId: string };
  FacultyFeedback: undefined;
  ProgrammeFeedback: undefined;
  CourseFeedbackResults: { courseId: string };
  FeedbackComments: { courseId: string };
  FeedbackFormEditor: { kind: FeedbackFormKind };
  SkillsCourses: undefined;
  SkillsRating: { courseId: string };
  SkillsForm: { courseId: string; studentId: string };
  StudentSkills: undefined;
};
