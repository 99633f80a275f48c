import { launchPreview } from '../../dev/automation/launchPreview.js';
import { openOtherDevice, pairPages } from '../../dev/automation/pairingActions.js';
import { getText, loadSampleHandbook, openTab } from '../../dev/automation/previewActions.js';

let preview;
let captain;
let firstOfficer;

async function expectCheckToSync(senderPage, receiverPage, itemIndex) {
  const receivedItem = receiverPage.getByRole('checkbox').nth(itemIndex);
  await getText(receiverPage, 'Synced').waitFor();
  expect(await receivedItem.isChecked()).toBe(false);

  await senderPage.getByRole('checkbox').nth(itemIndex).click();

  await receivedItem.and(receiverPage.getByRole('checkbox', { checked: true })).waitFor();
}

beforeAll(async () => {
  preview = await launchPreview();
  captain = await preview.openPage();
  await loadSampleHandbook(captain);
  firstOfficer = await openOtherDevice(captain);
  await loadSampleHandbook(firstOfficer);
  await pairPages(captain, firstOfficer);
});

afterAll(() => preview.close());

test('a check on one paired tab appears on the other', async () => {
  await expectCheckToSync(captain, firstOfficer, 0);
});

test('a reloaded tab reconnects and syncs again', async () => {
  await firstOfficer.reload();
  await openTab(firstOfficer, 'CKL');

  await expectCheckToSync(firstOfficer, captain, 1);
});
