export const VERSIONS_NOTICES = {
  recordArchived: ({ name }) => ({ message: `${name} archived` }),
  recordDeleted: ({ name }) => ({ message: `${name} deleted` }),
  recordRestored: ({ name }) => ({ message: `${name} restored` }),
  recordEditSuperseded: ({ name }) => ({
    message: `A newer edit of ${name} on the server replaced yours`,
  }),
};
