import sharp from 'sharp';

import { startDesktopClient } from '../dev/desktopClient';
import { getButton, getHomeEntry, openTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { toExternalImage } from './support/otherApps';

test('a pasted screenshot becomes searchable once the desktop client has recognized it', async ({
  app,
  seededAccount,
}) => {
  const text = {
    text: '<span background="white">  Order the marzipan crocodile today  </span>',
    dpi: 300,
    rgba: true,
  };
  const screenshot = await sharp({ text })
    .flatten({ background: 'white' })
    .extend({ top: 200, bottom: 200, left: 40, right: 40, background: 'white' })
    .png()
    .toBuffer();
  const client = startDesktopClient(seededAccount);
  try {
    await app.evaluate(
      (image) => window.device.setClipboard({ images: [image] }),
      toExternalImage(screenshot, null),
    );
    await getHomeEntry(app, 'All').click();
    await getButton(app, 'Paste image').click();

    await openTab(app, 'Search');
    await app.getByTestId('search-input').fill('marzipan');

    await expect(getButton(app, /marzipan crocodile/)).toBeVisible({ timeout: 90_000 });
  } finally {
    await client.stop();
  }
});
