export type NoticesRoutes = {
  NoticeDetail: { noticeId: string };
  NoticeForm: { courseId?: string } | undefined;
};
