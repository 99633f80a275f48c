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
