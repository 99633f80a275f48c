const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 250;

/** Saves the current screen once for each viewport and theme. */
export async function captureScreen(page, name, { viewports, themes, fileSuffix = '' }) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const directory = `${viewport.width}x${viewport.height}-${theme}${fileSuffix}`;
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${directory}/${name}.png` });
    }
  }
  await page.setViewportSize(viewports[0]);
}
