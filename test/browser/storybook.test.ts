import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { startTestBackend } from '@test/support/testBackend';

import { openPreviewPage } from './previewPage';

const COMPONENTS_DIRECTORY = path.join(__dirname, '../../app/components');

/** Tall enough for the whole sidebar, which is virtualised. */
const TALL_CONTEXT = { viewport: { width: 1100, height: 3200 } };

function listStoryFiles() {
  return readdirSync(COMPONENTS_DIRECTORY, { recursive: true })
    .filter(filePath => filePath.endsWith('.stories.tsx'))
    .map(filePath => ({
      title: path.basename(filePath, '.stories.tsx'),
      storyNames: readFileSync(path.join(COMPONENTS_DIRECTORY, filePath), 'utf8').match(
        /(?<=export const )\w+/g,
      ),
    }))
    .sort((first, second) => first.title.localeCompare(second.title));
}

it('renders every story without an error', async () => {
  const backend = await startTestBackend();
  const { page, pageErrors } = await openPreviewPage(backend.url, '/storybook', TALL_CONTEXT);
  const clickSidebarEntry = name =>
    page
      .getByText(name.replace(/\B(?=[A-Z])/g, ' '), { exact: true })
      .last()
      .click();
  const storyFiles = listStoryFiles();

  for (const { title, storyNames } of storyFiles) {
    // The first component starts expanded.
    if (title !== storyFiles[0].title) await clickSidebarEntry(title);
    for (const storyName of storyNames) {
      await clickSidebarEntry(storyName);
      await page.getByTestId('story').locator('> *').first().waitFor({ state: 'attached' });
    }
  }

  expect(storyFiles.map(({ title }) => title)).toContain('Button');
  expect(pageErrors).toEqual([]);
});
