import type { BrowserContextOptions, Page } from 'playwright-core';

import { launchChromium, PHONE_CONTEXT } from '@dev/preview/chromium';
import { startPreviewServer } from '@dev/preview/previewServer';
import { addCleanupTask } from '@test/support/cleanup';

interface PreviewPage {
  page: Page;
  /** Uncaught errors in the page. */
  pageErrors: Error[];
}

/** Opens a page of the preview in a new Chromium, which closes after the current test. */
export async function openPreviewPage(
  catalogueUrl: string,
  pagePath = '/preview',
  contextOptions: BrowserContextOptions = PHONE_CONTEXT,
): Promise<PreviewPage> {
  const server = await startPreviewServer({ catalogueUrl });
  addCleanupTask(() => server.close());
  const browser = await launchChromium();
  addCleanupTask(() => browser.close());

  const page = await browser.newPage(contextOptions);
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));
  await page.goto(server.url + pagePath);
  return { page, pageErrors };
}
