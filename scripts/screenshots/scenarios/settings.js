import {
  getRole,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressText,
} from '../../../dev/automation/previewActions.js';

export const settings = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openTab(page, 'SET');
    await capture('settings');
    await pressText(page, 'Theme');
    await capture('settings-theme');
    await pressButton(page, 'Close');
    await pressText(page, 'Tab order and visibility');
    await capture('settings-tab-order');
    await getRole(page, 'tab', /^SET,/).click({ delay: 900 });
    await capture('settings-more-tabs');
  },
};

export const errorLog = {
  state: { settings: { hasCompletedOnboarding: true } },
  async run({ page, capture }) {
    await openTab(page, 'SET');
    await pressText(page, 'Error log');
    await capture('settings-error-log-empty');
    await pressButton(page, 'Back');
    await page.evaluate(async () => {
      const { airlineServer, logger } = window.previewServices;
      await airlineServer.listPackages().catch((error) => logger.logError('server/check', error));
    });
    await pressText(page, 'Error log');
    await capture('settings-error-log');
  },
};
