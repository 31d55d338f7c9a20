export type LeaveRoutes = {
  LeaveDetail: { leaveRequestId: string };
};
