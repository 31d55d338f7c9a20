export type NoticesRoutes = {
  Notices: undefined;
  NoticeDetail: { noticeId: string };
  NoticeForm: { courseId?: string } | undefined;
  NoticeAcknowledgements: { noticeId: string };
};
