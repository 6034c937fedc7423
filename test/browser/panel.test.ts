import { createPhoneDriver } from '@dev/preview/phoneDriver';
import { startTestBackend } from '@test/support/testBackend';

import { openPreviewPage } from './previewPage';

const DESKTOP_CONTEXT = { viewport: { width: 1100, height: 900 } };

it.each([
  ['Offline', /^No connection/],
  ['Refuse (503)', /server refused/i],
])('shows the failure that the panel switch "%s" causes', async (switchLabel, expectedText) => {
  const backend = await startTestBackend();
  const { page } = await openPreviewPage(backend.url, '/', DESKTOP_CONTEXT);
  const appFrame = page.frameLocator('iframe');
  const phone = createPhoneDriver(appFrame);
  await phone.getButton('Download').waitFor();

  await page.getByLabel(switchLabel).check();
  await phone.pressButton('Download');

  await phone.getButton('Retry').waitFor();
  expect(await appFrame.getByText(expectedText).first().isVisible()).toBe(true);
});
