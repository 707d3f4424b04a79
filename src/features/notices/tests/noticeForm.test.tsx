import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { APP_SETTINGS_URL } from '../../../../dev/fakes/createFakeServices';
import {
  createError,
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';
import type { LocalImage, PickImagesResult } from '../../../shared/services';

const LIST_PATH = '/buildings/{buildingId}/notices';
const NOTICE_PATH = '/buildings/{buildingId}/notices/{id}';
const IMAGES_PATH = '/buildings/{buildingId}/images';

function buildPickResult(
  ...overrides: Partial<LocalImage>[]
): PickImagesResult {
  const images = overrides.map((fields, index) => ({
    uri: `data:image/jpeg,${index}`,
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1000,
    width: 4000,
    height: 3000,
    ...fields,
  }));
  return { status: 'picked', images };
}

async function openFilledForm(
  imagePickerResult: PickImagesResult | null = null,
) {
  const app = await renderApp({
    role: 'manager',
    route: ['NoticeForm', {}],
    device: { imagePickerResult },
  });
  await fillField('Title', 'Water shut-off');
  await fillField('Details', 'From 9 to 1.');
  return app;
}

async function attachPhotos() {
  await pressButton('Add photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

function expectInputToBeKept() {
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water shut-off');
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('From 9 to 1.');
}

test('publishing sends the type, the pin and the uploaded photos', async () => {
  await openFilledForm(buildPickResult({}, {}));
  await userEvent.press(screen.getByRole('radio', { name: 'Urgent' }));
  fireEvent(screen.getByLabelText('Pin to top'), 'valueChange', true);
  await attachPhotos();

  await pressButton('Publish');

  await screen.findByText('Notice published');
  expect(server.images.uploadedIds).toHaveLength(2);
  expect(server.notices.items).toMatchObject([
    {
      title: 'Water shut-off',
      type: 'urgent',
      status: 'published',
      pinned: true,
      images: server.images.uploadedIds,
    },
  ]);
});

test('a saved draft is listed in Drafts', async () => {
  const app = await openFilledForm();
  await pressButton('Save draft');
  await screen.findByText('Saved to Drafts');

  app.navigate('NoticeDrafts');

  expect(await screen.findByText('Water shut-off')).toBeOnTheScreen();
});

test('an empty form shows its required fields', async () => {
  await renderApp({ role: 'manager', route: ['NoticeForm', {}] });

  await pressButton('Publish');

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
});

test('an event that ends before it starts is refused, and the input is kept', async () => {
  await openFilledForm();
  await pressButton('Event start (optional): date');
  await pressButton('Event end (optional): date');
  await fillField('Event start (optional)', '2099-03-01');

  await pressButton('Publish');

  expect(
    await screen.findByText("The end can't be before the start."),
  ).toBeOnTheScreen();
  expectInputToBeKept();
});

test('a photo of 11 MB is refused, and the input is kept', async () => {
  await openFilledForm(buildPickResult({ sizeBytes: 11 * 1024 * 1024 }));

  await pressButton('Add photo');

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove photo 1' })).toBeNull();
  expectInputToBeKept();
});

test('a file that the phone cannot decode is refused, and the input is kept', async () => {
  const app = await openFilledForm(buildPickResult({}));
  app.services.imageResizer.resizeImage = () =>
    Promise.reject(new Error('Unsupported format'));

  await pressButton('Add photo');

  expect(await screen.findByText(/isn't a photo/)).toBeOnTheScreen();
  expectInputToBeKept();
});

test('a file that the server refuses publishes nothing, and the input is kept', async () => {
  server.router.fail(
    'post',
    IMAGES_PATH,
    createError(422, "This file isn't a photo."),
  );
  await openFilledForm(buildPickResult({}));
  await attachPhotos();

  await pressButton('Publish');

  expect(await screen.findByText("This file isn't a photo.")).toBeOnTheScreen();
  expect(server.notices.items).toEqual([]);
  expectInputToBeKept();
});

test('a second attempt does not upload a photo again', async () => {
  const restoreRoute = server.router.fail(
    'post',
    LIST_PATH,
    createError(409, 'Unpin one first.'),
  );
  await openFilledForm(buildPickResult({}));
  await attachPhotos();
  await pressButton('Publish');
  await screen.findByText('Unpin one first.');
  restoreRoute();

  await pressButton('Publish');

  await screen.findByText('Notice published');
  expect(server.images.uploadedIds).toHaveLength(1);
});

test('a picker that ignores the limit adds only ten photos', async () => {
  await openFilledForm(
    buildPickResult(...Array.from({ length: 12 }, () => ({}))),
  );

  await attachPhotos();

  expect(screen.getByText('10 / 10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('denied photo access is explained, with a link to the settings', async () => {
  const app = await openFilledForm({ status: 'denied' });
  await pressButton('Add photo');
  await screen.findByText('Photo access is off');

  await pressButton('Open settings');

  expect(app.device.state.openedUrls).toEqual([APP_SETTINGS_URL]);
});

test('publishing offline says so, and the input is kept', async () => {
  const app = await openFilledForm();
  app.setOnline(false);

  await pressButton('Publish');

  // The banner and the form's error.
  await waitFor(() =>
    expect(screen.getAllByText("You're offline")).toHaveLength(2),
  );
  expectInputToBeKept();
});

test('an edit sends the remaining photos and Notify again', async () => {
  const { id } = server.notices.add({
    images: ['first-image', 'second-image'],
  });
  await renderApp({ role: 'manager', route: ['NoticeForm', { noticeId: id }] });
  await pressButton('Remove photo 1');
  fireEvent(screen.getByLabelText('Notify again'), 'valueChange', true);

  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(
    server.router.getRequests('patch', NOTICE_PATH)[0]?.body,
  ).toMatchObject({
    images: ['second-image'],
    notifyAgain: true,
  });
});
