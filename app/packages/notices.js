export const PACKAGES_NOTICES = {
  packageInstalled: ({ qrhVersion }) => ({ message: `QRH ${qrhVersion} installed` }),
};
