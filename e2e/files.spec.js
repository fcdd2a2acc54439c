import { createPdf } from './support/files';
import { expect, test } from './support/fixtures';
import { openClientTab } from './support/steps';

const MEGABYTE = 1024 * 1024;
const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

async function shareFile(page, phone, file) {
  await page.getByRole('button', { name: 'Share a file' }).click();
  await phone.pickFile(file, () => page.getByRole('button', { name: 'Choose a PDF' }).click());
}

async function listClientFileNames(client) {
  return (await client.http.get(`/links/${client.linkId}/files`)).items.map(({ name }) => name);
}

test.beforeEach(async ({ page, phone, practitioner, client: _client }) => {
  await phone.launchAs(practitioner);
  await openClientTab(page, 'Files');
  await page.getByText('No files yet').waitFor();
});

test('acceptance check 10: a 25 MB PDF is rejected with the 20 MB limit', async ({ page, phone }) => {
  const uploadUrls = [];
  page.on(
    'request',
    (request) => request.method() === 'POST' && request.url().endsWith('/files') && uploadUrls.push(request.url()),
  );

  await shareFile(page, phone, createPdf('Workbook.pdf', 25 * MEGABYTE));

  await expect(page.getByText('This file is larger than the 20 MB limit.')).toBeVisible();
  expect(uploadUrls).toEqual([]);
});

test('an uploaded file reaches the client under its non-Latin name', async ({ page, phone, client }) => {
  await shareFile(page, phone, createPdf('План 测试.pdf'));

  await expect(page.getByText('План 测试.pdf', { exact: true })).toBeVisible();
  expect(await listClientFileNames(client)).toEqual(['План 测试.pdf']);
});

test('HEIC bytes named .jpg are refused, naming the allowed types', async ({ page, phone }) => {
  await shareFile(page, phone, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  });

  await expect(page.getByText('Only PDF, JPEG and PNG files can be shared.')).toBeVisible();
});

test('a cancelled upload shares nothing', async ({ page, phone, client }) => {
  await page.route('**/links/*/files', (route) => route.request().method() === 'POST' || route.continue());
  await shareFile(page, phone, createPdf('Workbook.pdf'));

  await page.getByRole('button', { name: 'Cancel upload' }).click();

  await expect(page.getByRole('button', { name: 'Share a file' })).toBeVisible();
  expect(await listClientFileNames(client)).toEqual([]);
});

test('an image from the client appears live and zooms in the viewer', async ({ page, client }) => {
  await client.uploadFile(new File([PNG_BYTES], 'Sketch.png'));
  await page.getByText('Sketch.png').click();
  const image = page.getByRole('img', { name: 'Sketch.png' }).first();

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(async () => Math.round((await image.boundingBox()).width)).toBe(2 * page.viewportSize().width);
});

test('a file is deleted after confirmation', async ({ page, phone, client }) => {
  await shareFile(page, phone, createPdf('Workbook.pdf'));

  await page.getByRole('button', { name: 'Delete Workbook.pdf' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No files yet')).toBeVisible();
  expect(await listClientFileNames(client)).toEqual([]);
});

test('sharing a file offline says that it needs a connection', async ({ page, phone }) => {
  await phone.setAirplaneMode(true);

  await page.getByRole('button', { name: 'Share a file' }).click();

  await expect(page.getByText('Sharing a file needs a connection.')).toBeVisible();
});
