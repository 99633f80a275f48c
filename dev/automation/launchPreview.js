import { once } from 'node:events';
import { createServer } from 'node:http';
import serveHandler from 'serve-handler';
import { launchChromium } from '../../scripts/launchChromium.js';

const EXPORT_DIRECTORY = 'dev/dist';
const ACTION_TIMEOUT_MS = 45_000;
const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Opens Chromium on the exported preview, or on a running one when PREVIEW_URL is set. */
export async function launchPreview() {
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: EXPORT_DIRECTORY }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseURL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${server.address().port}`;
  const browser = await launchChromium(['--disable-quic']);

  return {
    /** Opens the app with empty storage. Takes Playwright's context options. */
    async openPage(contextOptions) {
      const context = await browser.newContext({
        baseURL,
        viewport: PHONE_VIEWPORT,
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      // The first request to a development server waits for the whole bundle.
      context.setDefaultNavigationTimeout(6 * ACTION_TIMEOUT_MS);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    },

    async close() {
      await browser.close();
      server.close();
    },
  };
}
