export const SERVER_NOTICES = {
  updateUnreadable: () => ({
    tone: 'caution',
    message: 'The update could not be read. Download it again.',
  }),
};
