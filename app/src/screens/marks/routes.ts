export type MarksRoutes = {
  MarksEntry: { courseId: string; assessmentId: string };
  SyncStatus: undefined;
};
