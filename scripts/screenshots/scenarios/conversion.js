import { getText, pickFile, pressText } from '../../../dev/automation/previewActions.js';

export const fileDialog = {
  async run({ page, capture }) {
    await pressText(page, 'Import ZIP');
    await capture('conversion-file-dialog');
    await pickFile(page, 'sample-package.zip');
    await getText(page, 'X-SAMB').waitFor();
  },
};
