export type CheckInRoutes = {
  CheckIn: { checkInId: string } | undefined;
  CheckInHistory: undefined;
};
