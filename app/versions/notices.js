export const VERSIONS_NOTICES = {
  recordArchived: ({ name }) => ({ message: `${name} archived` }),
  recordDeleted: ({ name }) => ({ message: `${name} deleted` }),
  recordRestored: ({ name }) => ({ message: `${name} restored` }),
  recordDeletedElsewhere: ({ name }) => ({
    message: `${name} was deleted on another device, so your edit was dropped`,
  }),
  recordDeletionSuperseded: ({ name }) => ({
    message: `${name} was edited after you deleted it, so it stays`,
  }),
  recordEditSuperseded: ({ name }) => ({
    message: `A newer edit of ${name} on the server replaced yours`,
  }),
};
