export type FeedbackRoutes = {
  CourseFeedbackResults: { courseId: string };
  SkillsRating: { courseId: string };
};
