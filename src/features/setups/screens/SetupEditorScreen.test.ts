import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../../../test/actions';
import { createFakePhotoPicker, createPhotoUri } from '../../../../test/fakes/photos';
import { renderApp, restartApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

let member;

beforeEach(async () => {
  member = await server.runFactory('createMember');
});

/** The width of each photo identifies it in the saved setup. */
async function fillNewSetup(photoWidths = [800], overrides = {}) {
  const pickFromLibrary = () => Promise.all(photoWidths.map(width => createPhotoUri(width)));
  const services = await renderApp(server, {
    user: member,
    link: 'me/setups',
    services: { ...overrides, photoPicker: createFakePhotoPicker({ pickFromLibrary }) },
  });
  await pressButton('Build my setup');
  await fillField('Title', 'Góc nhỏ');
  await pressButton('Add photos');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  return services;
}

async function openExistingSetup() {
  const { title } = await server.runFactory('createSetup', { userId: member.id });
  await renderApp(server, { user: member, link: 'me/setups' });
  await pressButton(title);
  await pressButton('More options');
  await pressButton('Edit setup');
}

async function saveSetup(label = 'Save') {
  await pressButton(label);
  await screen.findByRole('button', { name: 'More options' });
  const { items } = await server.request(member, 'get', `/setups?userId=${member.id}`);
  return Promise.all(items.map(({ id }) => server.request(member, 'get', `/setups/${id}`)));
}

it('saves the photos in the order that the member arranged', async () => {
  await fillNewSetup([601, 602, 603]);

  await pressButton('Photo 3');
  await pressButton('Use as cover');
  await pressButton('Remove photo 2');

  expect(await saveSetup()).toMatchObject([{ photos: [{ width: 603 }, { width: 602 }] }]);
});

it('adds gear from the suggestions', async () => {
  await server.runFactory('createSetup');
  await fillNewSetup();

  await pressButton('Add gear');
  await pressControl('radio', 'Other');
  await fillField('Brand', 'key');
  await pressButton('Keychron');
  await pressButton('Q1 Pro');
  await fillField('Notes', 'Lubed');
  await pressButton('Done');

  expect(await saveSetup()).toMatchObject([
    { gearItems: [{ category: 'other', brand: 'Keychron', model: 'Q1 Pro', notes: 'Lubed' }] },
  ]);
});

it('retries only the photo whose upload failed', async () => {
  await server.failRequests('POST /media', 'server-error', 4);
  await fillNewSetup([601, 602]);

  await pressButton('Retry photo 1');

  expect(await saveSetup()).toMatchObject([{ photos: [{ width: 601 }, { width: 602 }] }]);
  expect(await server.countRequests('POST /media')).toBe(6);
});

it('keeps the form and creates one setup when Retry follows a lost response', async () => {
  await fillNewSetup();
  await server.failRequests('POST /setups', 'drop-response');

  await pressButton('Save');

  expect(await saveSetup('Retry')).toMatchObject([{ title: 'Góc nhỏ' }]);
});

it('shows an edit on the detail screen', async () => {
  await openExistingSetup();
  await pressButton('Keychron Q1 Pro');
  await fillField('Model', 'K3');
  await pressButton('Done');

  await saveSetup();

  expect(await screen.findByText('Keychron K3')).toBeOnTheScreen();
});

it('asks before discarding edits', async () => {
  await openExistingSetup();
  await fillField('Title', 'Changed');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the empty list after deleting an edited setup', async () => {
  await openExistingSetup();
  await fillField('Title', 'Changed');

  await pressButton('Delete setup');
  await pressButton('Delete for good');

  expect(await screen.findByText('No setups yet — build yours')).toBeOnTheScreen();
});

it('asks before closing while a save waits for an upload', async () => {
  await fillNewSetup([800], { createUploadPart: () => new Promise(() => undefined) });
  await pressButton('Save');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('draft', () => {
  it('restores the edits and adds the photo after Android ends the process behind the camera', async () => {
    const services = await fillNewSetup([601]);
    const photoPicker = createFakePhotoPicker({ recoverPendingPhoto: () => createPhotoUri(602) });

    await restartApp({ ...services, photoPicker }, 'me/setups');
    await pressButton('Build my setup');
    await screen.findByRole('button', { name: 'Remove photo 2' });

    expect(await saveSetup()).toMatchObject([
      { title: 'Góc nhỏ', photos: [{ width: 601 }, { width: 602 }] },
    ]);
  });

  it('is cleared by discarding it after a restart', async () => {
    await restartApp(await fillNewSetup(), 'me/setups');
    await pressButton('Build my setup');

    await pressButton('Close');
    await pressButton('Discard changes');
    await pressButton('Build my setup');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('is cleared by a save', async () => {
    await fillNewSetup();
    await saveSetup();

    await pressButton('Back');
    await pressButton('Add a setup');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});
