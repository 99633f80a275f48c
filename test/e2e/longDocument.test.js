import { launchPreview } from '../../dev/automation/launchPreview.js';
import {
  getText,
  importZip,
  openTab,
  pressButton,
  pressText,
} from '../../dev/automation/previewActions.js';
import { buildPackageZip } from '../support/buildPackageZip.js';

const ITEMS_XML = Array.from({ length: 3000 }, (_, index) => `<item>Line ${index}</item>`).join('');
const DOCUMENT_XML = `<document id="long" tab="OPS" title="Long"><list>${ITEMS_XML}</list></document>`;

let preview;

beforeAll(async () => {
  preview = await launchPreview();
});

afterAll(() => preview.close());

test('a long list keeps its rendered rows while another screen covers it', async () => {
  const page = await preview.openPage();
  const listRenderedLines = () => page.getByText(/^Line \d+$/).allTextContents();
  await importZip(page, await buildPackageZip({ documents: [DOCUMENT_XML] }));
  await pressText(page, 'X-SAMB');
  await openTab(page, 'OPS');
  await getText(page, 'Line 0').waitFor();

  await pressButton(page, 'Search');
  await pressButton(page, 'Back');

  const renderedLines = await listRenderedLines();
  expect(renderedLines).toContain('Line 0');
  expect(renderedLines.length).toBeLessThan(200);
});
