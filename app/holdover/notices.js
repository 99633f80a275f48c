export const HOLDOVER_NOTICES = {
  holdoverExpiredByChange: () => ({
    tone: 'warning',
    message: 'Holdover time has expired with this change.',
  }),
};
