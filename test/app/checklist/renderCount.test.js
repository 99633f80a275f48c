import { ActionLine } from '../../../components/document/blocks/ActionLine.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../support/documentXml.js';
import { openTab, pressText, renderAppWithHandbook } from '../../support/renderApp.js';

// Each item row renders one ActionLine.
jest.mock('../../../components/document/blocks/ActionLine.js', () => ({
  ActionLine: jest.fn(
    jest.requireActual('../../../components/document/blocks/ActionLine.js').ActionLine,
  ),
}));

test.each([
  [1, 10, 2],
  [1, 500, 2],
  [20, 500, 3],
])('checking item %i of %i renders %i rows', async (itemNumber, itemCount, expectedRowCount) => {
  const actions = Array.from({ length: itemCount }, (_, index) =>
    createActionXml(`Item ${index + 1}`),
  );
  await renderAppWithHandbook({
    zip: buildPackageZip({ documents: [createChecklistXml(actions.join(''))] }),
  });
  await openTab('CKL');
  ActionLine.mockClear();

  await pressText(`Item ${itemNumber}`);

  expect(ActionLine).toHaveBeenCalledTimes(expectedRowCount);
});
