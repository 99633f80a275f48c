export const VERSIONS_NOTICES = {
  recordArchived: ({ name }) => ({ message: `${name} archived` }),
  recordRestored: ({ name }) => ({ message: `${name} restored` }),
  recordEditSuperseded: ({ name }) => ({
    message: `A newer edit of ${name} on the server replaced yours`,
  }),
};
