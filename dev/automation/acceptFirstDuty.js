import { getRole, pressButton, pressLocator, pressText } from './previewActions.js';

/** Accepts the offered duty on a pilot's new device, and answers its questions up to the limit. */
export async function acceptFirstDuty(page) {
  await pressLocator(getRole(page, 'radio', 'Flight crew'));
  await pressButton(page, 'Accept');
  await pressButton(page, /^On .* time$/);
  for (const title of ['Report time', 'Acclimatisation', 'Standby', 'Rest']) {
    await pressText(page, title);
  }
  await pressButton(page, 'Show my limit');
}
