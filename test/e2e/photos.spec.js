import { createTestJpeg } from '../support/photoImages.js';
import { selectMenuAction } from './support/controlSteps.js';
import { expect, test } from './support/diagramFixtures.js';
import {
  closePanelDetail,
  expectTotal,
  getPanel,
  holdPanel,
  skipGuide,
  tapPanel,
} from './support/diagramSteps.js';
import { createEstimate, openEstimate } from './support/estimateSteps.js';
import { getButton, getRadio } from './support/locators.js';
import { seedEstimate } from './support/seedEstimate.js';
import { openDraftSummary } from './support/summarySteps.js';

const getThumbnails = (page) => page.getByRole('button', { name: /^Photo \d+,/ });

async function takePhotos(page, photoCount) {
  await getButton(page, 'Open camera').tap();
  for (let index = 0; index < photoCount; index += 1) await getButton(page, 'Take photo').tap();
  await getButton(page, 'Done').tap();
}

function pickPhotos(phone, buffers) {
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  return phone.pickFiles(() => getButton(phone.page, 'Choose from library').tap(), files);
}

async function listServerPhotos(account) {
  const [estimate] = (await account.request('GET', '/estimates')).body.items;
  return (await account.request('GET', `/photos?estimateId=${estimate.id}`)).body.items;
}

async function takeHoodPhotoOffline(phone) {
  await phone.goOffline();
  await createEstimate(phone.page);
  await skipGuide(phone.page);
  await holdPanel(phone, 'Hood');
  await takePhotos(phone.page, 1);
  await expect(getThumbnails(phone.page)).toHaveText(['Pending']);
}

async function expectHoodPhotoUploaded(page, account) {
  await expect(getThumbnails(page)).toHaveText(['Uploaded']);
  expect(await listServerPhotos(account)).toMatchObject([
    { panelKey: 'hood', uploadState: 'uploaded' },
  ]);
}

test('acceptance check 7: a photo added offline shows pending, then uploaded', async ({
  phone,
  team,
}) => {
  await takeHoodPhotoOffline(phone);
  await expect(getThumbnails(phone.page)).toBeInViewport();

  await phone.goOnline();

  await expectHoodPhotoUploaded(phone.page, team.owner);
});

test('acceptance check 7: the photo also uploads when the app restarts before reconnecting', async ({
  phone,
  team,
}) => {
  const { page } = phone;
  await takeHoodPhotoOffline(phone);

  await phone.restart();
  await openEstimate(page);
  await holdPanel(phone, 'Hood');
  await expect(getThumbnails(page)).toHaveText(['Pending']);
  await phone.goOnline();

  await expectHoodPhotoUploaded(page, team.owner);
});

test('a panel takes 10 photos, and its circle says so', async ({ openDiagram }) => {
  const phone = await openDiagram();
  const { page } = phone;
  await holdPanel(phone, 'Hood');
  await pickPhotos(phone, Array(11).fill(await createTestJpeg()));
  await expect(page.getByText('10 of 10')).toBeVisible();
  await expect(getButton(page, 'Open camera')).toBeDisabled();

  await closePanelDetail(page);
  await expect(getPanel(page, 'Hood')).toHaveAccessibleName(/10 photos/);
});

test('Undo brings back a photo that was removed in the viewer', async ({ openDiagram }) => {
  const phone = await openDiagram();
  const { page } = phone;
  await holdPanel(phone, 'Hood');
  await pickPhotos(phone, [await createTestJpeg()]);
  await getThumbnails(page).tap();
  await getButton(page, 'Remove photo').tap();
  await expect(getButton(page, 'Open camera')).toBeVisible();
  await expect(getThumbnails(page)).toHaveCount(0);

  await getButton(page.getByRole('dialog'), 'Undo').tap();
  await expect(getThumbnails(page)).toHaveCount(1);
});

test('a denied camera points to Settings, and the estimate still works', async ({
  openDiagram,
}) => {
  const phone = await openDiagram({}, { permissions: [] });
  const { page } = phone;
  await holdPanel(phone, 'Hood');
  await getButton(page, 'Open camera').tap();
  await expect(page.getByText('Allow camera access in Settings to add photos')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await closePanelDetail(page);
  await tapPanel(page, 'Hood', { size: 'Quarter', count: 2 });
  await expectTotal(page, '$120.00');
});

test("a technician's vehicle photos are captioned in the PDF that the owner shares", async ({
  openPhone,
  team,
}) => {
  const [author] = team.technicians;
  await seedEstimate(team, {
    author,
    customerName: 'Dana Whitfield',
    panels: { hood: { dime: 1 } },
  });
  const { page } = await openPhone(author);
  await openDraftSummary(page);
  await selectMenuAction(page, 'Vehicle photos');
  await takePhotos(page, 2);
  await expect(getThumbnails(page)).toHaveText([
    /Left front corner.*Uploaded/,
    /Right front corner.*Uploaded/,
  ]);

  const ownerPhone = await openPhone(team.owner);
  await getRadio(ownerPhone.page, 'Team').tap();
  await openDraftSummary(ownerPhone.page);
  await getButton(ownerPhone.page, 'Share PDF').tap();
  const pdf = await ownerPhone.capturePdf(() => getButton(ownerPhone.page, /with 2 photos/).tap());
  expect(pdf.pages[1]).toMatch(/Left front corner.*Right front corner/);
  expect(pdf.buffer.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(2);
});
