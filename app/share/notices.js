const OUTCOME_LABELS = { delivered: 'Delivered', deliveredPartly: 'Partly delivered' };

export const SHARE_NOTICES = {
  shareAccepted: ({ senderName }) => ({ message: `Received from ${senderName}` }),
  shareSent: ({ status, deviceName }) => ({
    message: `${OUTCOME_LABELS[status] ?? 'Not delivered'} to ${deviceName}`,
  }),
};
