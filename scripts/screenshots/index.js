// Usage: node scripts/screenshots/index.js [FILE[:SCENARIO]...] [--layout NAME]... [--theme NAME]...
// Each export of a file in scenarios/ is a scenario: `{ state?, run({ page, capture, isTablet }) }`.
// It starts at first launch, with the slices in `state` already stored.
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { launchPreview } from '../../dev/automation/launchPreview.js';
import { reloadWithState } from '../../dev/automation/previewActions.js';
import { captureScreen } from './captureScreen.js';
import { emulateSystemFontScale } from './emulateSystemFontScale.js';

const LAYOUTS = {
  phone: {
    viewports: [
      { width: 390, height: 844 },
      { width: 360, height: 640 },
    ],
  },
  tablet: {
    viewports: [
      { width: 1180, height: 820 },
      { width: 820, height: 1180 },
    ],
    isTablet: true,
  },
  'large-text': {
    viewports: [{ width: 390, height: 844 }],
    hasLargeText: true,
    fileSuffix: '-large-text',
  },
};

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    layout: { type: 'string', multiple: true, default: Object.keys(LAYOUTS) },
    theme: { type: 'string', multiple: true, default: ['dark', 'light'] },
  },
});

async function loadScenarios(selector) {
  const [fileName, scenarioName] = selector.split(':');
  const scenarios = Object.entries(await import(`./scenarios/${fileName}.js`));
  return scenarios.filter(([name]) => !scenarioName || name === scenarioName);
}

async function runScenario(preview, [name, { state, run }], layoutName) {
  const layout = LAYOUTS[layoutName];
  const { viewports, isTablet = false, hasLargeText } = layout;
  const page = await preview.openPage({ viewport: viewports[0], timezoneId: 'Europe/Paris' });
  const capture = (screenName) =>
    captureScreen(page, screenName, { ...layout, themes: options.theme });
  const settings = {
    theme: 'system',
    procedureTextSize: hasLargeText ? 'largest' : 'standard',
    ...state?.settings,
  };

  function reportError(error) {
    console.error(`${name} (${layoutName}): ${error.stack}`);
    process.exitCode = 1;
  }

  page.on('pageerror', reportError);
  try {
    if (hasLargeText) await page.addInitScript(emulateSystemFontScale);
    await reloadWithState(page, { ...state, settings });
    await run({ page, capture, isTablet });
    console.log(`${name} (${layoutName})`);
  } catch (error) {
    reportError(error);
    await capture(`failed-${name}`);
  }
  await page.context().close();
}

const allFileNames = readdirSync(new URL('scenarios', import.meta.url)).map((file) =>
  basename(file, '.js'),
);
const preview = await launchPreview();
for (const selector of positionals.length > 0 ? positionals : allFileNames) {
  for (const scenario of await loadScenarios(selector)) {
    await Promise.all(
      options.layout.map((layoutName) => runScenario(preview, scenario, layoutName)),
    );
  }
}
await preview.close();
