export const ALTITUDE_NOTICES = {
  altitudeRemoved: () => ({ message: 'Altitude removed' }),
  approachReplaced: () => ({ message: 'Unsaved approach replaced' }),
  approachSaved: ({ name, undoAction }) => ({
    message: `${name} ${undoAction ? 'overwritten' : 'saved'}`,
  }),
  approachDeleted: ({ name }) => ({ message: `${name} deleted` }),
};
