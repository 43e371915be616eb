import { expect, generateVin, scanBarcode, test } from './support/fixtures';
import { clickButton } from './support/navigation';

test('the app contacts only its own server, from launch to a photo upload', async ({
  openApp,
  previewUrl,
}) => {
  const { page, apiUrl } = await openApp();
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));

  await page.reload();
  await clickButton(page, 'Scan VIN');
  await scanBarcode(page, generateVin());
  await clickButton(page, 'Create draft');
  await clickButton(page, 'Take photos');
  const upload = page.waitForResponse(
    (response) => response.url().endsWith('/photos') && response.status() === 201,
  );
  await clickButton(page, 'Shutter');
  await upload;

  const remoteUrls = urls.filter((url) => /^(http|ws)/.test(url) && !url.startsWith(previewUrl));
  expect(new Set(remoteUrls.map((url) => new URL(url).host))).toEqual(
    new Set([new URL(apiUrl).host]),
  );
});
