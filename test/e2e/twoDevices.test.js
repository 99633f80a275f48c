import { acceptFirstDuty } from '../../dev/automation/acceptFirstDuty.js';
import { launchPreview } from '../../dev/automation/launchPreview.js';
import { openOtherDevice, pairPages, waitForSync } from '../../dev/automation/pairingActions.js';
import {
  answerDutySetup,
  getText,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressKeys,
  pressLocator,
  pressText,
  restartApp,
} from '../../dev/automation/previewActions.js';

let preview;
let captain;
let firstOfficer;

async function expectCheckToSync(senderPage, receiverPage, itemIndex) {
  const receivedItem = receiverPage.getByRole('checkbox').nth(itemIndex);
  await waitForSync(receiverPage);
  expect(await receivedItem.isChecked()).toBe(false);

  await pressLocator(senderPage.getByRole('checkbox').nth(itemIndex));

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
  await restartApp(firstOfficer);
  await openTab(firstOfficer, 'CKL');

  await expectCheckToSync(firstOfficer, captain, 1);
});

test('a duty shared from one tab gives the same limit on the other', async () => {
  for (const page of [captain, firstOfficer]) await openTab(page, 'FTL');
  await answerDutySetup(captain);
  await pressKeys(captain, '0800');
  await pressButton(captain, 'Done');
  for (const page of [captain, firstOfficer]) await pressButton(page, 'Share duty');

  await pressText(captain, 'Send');
  await getText(captain, 'Delivered').waitFor();
  await acceptFirstDuty(firstOfficer);

  await getText(firstOfficer, 'Latest on-blocks').waitFor();
  expect(await getText(firstOfficer, '21:00').isVisible()).toBe(true);
});
