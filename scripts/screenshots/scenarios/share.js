import { openOtherDevice } from '../../../dev/automation/pairingActions.js';
import {
  getRole,
  getText,
  openTab,
  pressButton,
  pressText,
  reloadWithState,
} from '../../../dev/automation/previewActions.js';
import { unlockHoldover } from '../../../dev/automation/unlockHoldover.js';
import { DEFAULT_INPUTS } from '../../../domain/holdover/inputs.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { encodeJson, splitIntoFrames } from '../../../peer/radio/framing.js';
import { COMPANION_SERVICE } from '../../../peer/radio/gatt.js';
import {
  buildRestState,
  createNightDuty,
  createPeriods,
  parseUtc,
} from '../../../test/domain/crewRest/fixtures.js';
import { createCompanionPayload } from '../../../test/domain/share/fixtures.js';

const createState = (deviceName, slices) => ({
  settings: { hasCompletedOnboarding: true },
  pairing: { deviceName },
  ...slices,
});

function createDutySlices(firstOfficerPeriod, onBlocksAt = parseUtc('09:00')) {
  const sectors = [{ ...createNightDuty().sectors[0], from: 'LHR', to: 'BOM', onBlocksAt }];
  const periods = createPeriods({ firstOfficer: firstOfficerPeriod });
  return buildRestState(createNightDuty({ sectors }), { periods });
}

const createHoldoverSlices = () => ({
  holdover: {
    inputs: {
      ...DEFAULT_INPUTS,
      fluidType: 4,
      fluidId: 'clariant-safewing-mp-iv-launch',
      weatherCondition: 'lightFreezingRain',
      oatC: -3,
    },
    timer: {
      startAt: Date.now() - 5 * MINUTE_MS,
      holds: [Date.now()],
      limits: { minMinutes: 20, maxMinutes: 40 },
    },
  },
});

async function openCaptainDevice(page, slices) {
  const captainPage = await openOtherDevice(page);
  await reloadWithState(captainPage, createState('Captain', slices));
  return captainPage;
}

const waitForOffer = (page) => getRole(page, 'button', 'Accept').click({ trial: true });

/** Writes the frames of a companion payload to every tab that is receiving. */
function sendCompanionPayload(page, overrides) {
  const { uuid } = COMPANION_SERVICE.characteristics.inbox;
  const frames = splitIntoFrames(encodeJson(createCompanionPayload(overrides)), 20);
  return page.evaluate(
    (packets) => {
      const channel = new BroadcastChannel('bluetooth');
      packets.forEach((packet) => channel.postMessage(packet));
    },
    frames.map((frame) => ({ type: 'write', from: 'companion', uuid, value: [...frame] })),
  );
}

export const duty = {
  state: createState('First officer', createDutySlices({ alarmOn: true })),
  async run({ page, capture }) {
    await page.clock.setSystemTime(parseUtc('00:10'));
    await openTab(page, 'FTL');
    await pressButton(page, 'Share duty');
    await capture('share-searching');

    const captainPage = await openCaptainDevice(
      page,
      createDutySlices({ endAt: parseUtc('05:15') }, parseUtc('09:25')),
    );
    await openTab(captainPage, 'FTL');
    await pressButton(captainPage, 'Share duty');
    await getText(page, 'Send').waitFor();
    await capture('share-devices');
    await pressText(page, 'Send');
    await getText(page, 'Delivered').waitFor();
    await capture('share-delivered');
    await pressText(page, 'Delivered');
    await getText(page, 'Not delivered').waitFor();
    await capture('share-not-delivered');

    await pressButton(captainPage, 'Decline');
    await pressText(captainPage, 'Send');
    await waitForOffer(page);
    await capture('share-duty-offer');
    await pressText(page, 'Use shared rest');
    await capture('share-duty-offer-rest');
    await pressButton(page, 'Close');
    await capture('share-strip');
    await pressButton(page, 'Crew rest');
    await capture('share-crew-rest');
  },
};

async function receiveDuty(page, captainSlices) {
  const captainPage = await openCaptainDevice(page, captainSlices);
  for (const device of [page, captainPage]) {
    await openTab(device, 'FTL');
    await pressButton(device, 'Share duty');
  }
  await pressText(captainPage, 'Send');
  await getRole(page, 'button', 'Decline').waitFor();
}

export const newDevice = {
  state: createState('Purser'),
  async run({ page, capture }) {
    await receiveDuty(page, createDutySlices());
    await capture('share-role');
    await pressText(page, 'Cabin crew');
    await pressButton(page, 'Accept');
    await pressButton(page, 'On Paris time');
    await capture('share-confirmation');
    await pressButton(page, 'Change my details');
    await pressText(page, 'Crew');
    await capture('share-report-difference');
  },
};

export const clearedFinding = {
  state: createState('First officer', createDutySlices({}, parseUtc('14:00'))),
  async run({ page, capture }) {
    await receiveDuty(page, createDutySlices());
    await capture('share-cleared-finding');
  },
};

export const holdover = {
  state: createState('First officer'),
  async run({ page, capture }) {
    // A clock installed later could not cancel the timers that are already running.
    await page.clock.install();
    await unlockHoldover(page);
    await openTab(page, 'HOT');
    await pressButton(page, 'Share holdover');
    await capture('share-receive-only');

    const captainPage = await openCaptainDevice(page, createHoldoverSlices());
    await unlockHoldover(captainPage);
    await openTab(captainPage, 'HOT');
    await pressButton(captainPage, 'Share holdover');
    await pressText(captainPage, 'Send');
    await waitForOffer(page);
    await capture('share-holdover-offer');
    await captainPage.close();
    await pressButton(page, 'Accept');
    await capture('share-holdover-accepted');

    await pressButton(page, 'Share holdover');
    await getText(page, 'Looking for nearby devices').waitFor();
    await sendCompanionPayload(page, { db: { FAA: '2025-26', TCA: '2025-26' } });
    await getText(page, 'A share was refused').waitFor();
    await capture('share-refused');
    await sendCompanionPayload(page, { weather: { condition: 'Light snow' } });
    await waitForOffer(page);
    await capture('share-companion-offer');
    await page.clock.setFixedTime(Date.now() + 11 * MINUTE_MS);
    await getText(page, 'Too old to use').waitFor();
    await capture('share-offer-expired');

    await pressButton(page, 'Dismiss');
    await page.evaluate(() => window.previewServices.bluetooth.setState('off'));
    await capture('share-bluetooth-off');
  },
};

export const lockedReceiver = {
  state: createState('First officer', createHoldoverSlices()),
  async run({ page, capture }) {
    await unlockHoldover(page);
    const captainPage = await openCaptainDevice(page);
    for (const device of [captainPage, page]) {
      await openTab(device, 'HOT');
      await pressButton(device, 'Share holdover');
    }
    await pressText(page, 'Send');
    await getText(page, 'Not delivered').waitFor();
    await capture('share-receiver-locked');
  },
};
