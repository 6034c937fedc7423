import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { CONVERSION_VERSION } from '@forepeak/publisher/images/convertImage';

import { SHACKLE } from '@test/factories/items';
import { launchApp } from '@test/support/app';
import { createTemporaryDirectory } from '@test/support/cleanup';
import { pressButton } from '@test/support/interactions';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';
import { openItem } from '@test/support/userFlows';

const DIAGRAM =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><text font-size="medium">A</text></svg>';

/** Version 1.0.0 published any SVG unchanged. A cached conversion reproduces such a release. */
async function publishUnconvertedDiagram({ releasesDirectory, publishRelease }) {
  const sha256 = createHash('sha256').update(DIAGRAM).digest('hex');
  const imageKey = `${sha256.slice(0, 16)}.svg`;
  const conversions = { [`${CONVERSION_VERSION}:${sha256}`]: imageKey };
  const imagesDirectory = createTemporaryDirectory();
  mkdirSync(`${releasesDirectory}/images`, { recursive: true });
  writeFileSync(`${releasesDirectory}/images/${imageKey}`, DIAGRAM);
  writeFileSync(`${releasesDirectory}/conversions.json`, JSON.stringify(conversions));
  writeFileSync(`${imagesDirectory}/shackle.svg`, DIAGRAM);
  const items = [{ ...SHACKLE, image: 'shackle.svg' }];
  await publishRelease({ version: '2027.2', items, imagesDirectory });
}

it('draws an unsupported SVG with expo-image instead of react-native-svg', async () => {
  const backend = await startTestBackend();
  await publishUnconvertedDiagram(backend);
  await launchApp(createTestDevice(backend.url));
  await pressButton('Download');

  await openItem(SHACKLE);

  expect((await screen.findByTestId('cached-image')).props.source.uri).toMatch(/\.svg$/);
  expect(screen.queryByTestId('diagram')).toBeNull();
});
