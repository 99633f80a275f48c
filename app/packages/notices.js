export const PACKAGES_NOTICES = {
  packageInstalled: ({ qrhVersion }) => ({ message: `QRH ${qrhVersion} installed` }),
  reviewResumed: () => ({ message: 'Continuing your review of this file' }),
};
