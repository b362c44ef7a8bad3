import { screen, waitFor } from '@testing-library/react-native';
import { createFakePushService } from '../../../../dev/fakePushService';
import {
  addPhoto,
  fillEntryForm,
  fillField,
  pressButton,
  pressTab,
} from '../../../../test/actions';
import { createFakePhotoPicker, createPhotoUri } from '../../../../test/fakes/photos';
import { renderApp, restartApp, setOnline } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

let member;
let contest;

beforeEach(async () => {
  member = await server.runFactory('createMember');
  contest = await server.runFactory('createContest');
});

async function openEntryForm(services) {
  const appServices = await renderApp(server, {
    user: member,
    link: `contests/${contest.id}`,
    services,
  });
  await pressButton('Enter contest');
  return appServices;
}

async function submitEntry(label = 'Submit entry') {
  await pressButton(label);
  await screen.findByText('Entry submitted');
  return (await server.request(member, 'get', '/me/entries')).items;
}

describe('fields', () => {
  it('names what is missing', async () => {
    await openEntryForm();

    await pressButton('Submit entry');

    expect(await screen.findByText('Add a photo first.')).toBeOnTheScreen();
    expect(screen.getByText(/Enter a phone number/)).toBeOnTheScreen();
  });

  it('stores a pasted international number without losing a digit', async () => {
    await openEntryForm();
    await fillEntryForm();

    await fillField('Phone number', '+84 912 345 678');

    expect(await submitEntry()).toMatchObject([{ phone: '+84912345678' }]);
  });

  it('keeps each string that a Telex keyboard emits', async () => {
    await openEntryForm();

    for (const text of ['h', 'hi', 'hí', 'hí ']) {
      await fillField('Note', text);
      expect(screen.getByLabelText('Note').props.value).toBe(text);
    }
  });
});

describe('photo', () => {
  it('uploads a square photo as 4:3', async () => {
    const uri = await createPhotoUri(3024, 3024);
    await openEntryForm({
      photoPicker: createFakePhotoPicker({ takePhoto: async () => ({ status: 'taken', uri }) }),
    });
    await fillEntryForm();

    expect(await submitEntry()).toMatchObject([{ photo: { width: 2048, height: 1536 } }]);
  });

  it('falls back to the library when the camera is refused', async () => {
    await openEntryForm({
      photoPicker: createFakePhotoPicker({ takePhoto: async () => ({ status: 'denied' }) }),
    });

    await addPhoto();

    expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });

  it('offers Retry after three failed retries', async () => {
    await openEntryForm();
    await fillEntryForm();
    await server.failRequests('POST /media', 'server-error', 4);

    await pressButton('Submit entry');
    await screen.findByRole('button', { name: 'Retry' });

    expect(await server.countRequests('POST /media')).toBe(4);
    expect(await submitEntry('Retry')).toHaveLength(1);
  });

  it('does not retry a file that the server refuses', async () => {
    await openEntryForm({
      createUploadPart: async () => new File(['\0\0\0\x18ftypheic'], 'photo.jpg'),
    });
    await fillEntryForm();

    await pressButton('Submit entry');

    expect(await screen.findByText('Use a JPEG, PNG or WebP photo.')).toBeOnTheScreen();
    expect(await server.countRequests('POST /media')).toBe(1);
  });
});

describe('draft', () => {
  it('restores the fields and the photo after Android ends the process behind the camera', async () => {
    const services = await openEntryForm({
      photoPicker: createFakePhotoPicker({ takePhoto: () => new Promise(() => undefined) }),
    });
    await fillField('Title', 'Half typed');
    await pressButton('Add a photo');
    await pressButton('Take a photo');

    await restartApp(
      { ...services, photoPicker: createFakePhotoPicker({ recoverPendingPhoto: createPhotoUri }) },
      `contests/${contest.id}`
    );
    await pressButton('Enter contest');
    await pressButton('Use photo');

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeEnabled();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typed');
  });

  it('is kept offline, where submitting is disabled', async () => {
    await openEntryForm();
    await fillField('Title', 'Half typed');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Submit entry' })).toBeDisabled();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typed');
  });

  it('is cleared on sign-out', async () => {
    await openEntryForm();
    await fillField('Title', 'Half typed');
    await pressButton('Close');
    await pressButton('Back');
    await pressTab('Me');
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await pressButton('Sign in');
    await fillField('Email', member.email);
    await pressButton('Send code');
    await screen.findByText('Check your email');
    await fillField('6-digit code', await server.getSignInCode(member.email));
    await pressTab('Contests');
    await pressButton(contest.title);
    await pressButton('Enter contest');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('submitting', () => {
  it('creates one entry when Retry follows a lost response', async () => {
    await openEntryForm();
    await fillEntryForm();
    await server.failRequests(`POST /contests/${contest.id}/entries`, 'drop-response');

    await pressButton('Submit entry');

    expect(await submitEntry('Retry')).toHaveLength(1);
  });

  it('resubmits a rejected entry from My entries', async () => {
    const { code } = await server.runFactory('createEntry', {
      contestId: contest.id,
      userId: member.id,
      status: 'rejected',
      reason: 'Too dark',
    });
    await renderApp(server, { user: member, link: 'me/entries' });
    await screen.findByText('Too dark');

    await pressButton('Submit again');
    await fillField('Title', 'Brighter');

    expect(await submitEntry()).toMatchObject([{ code, title: 'Brighter', status: 'pending' }]);
  });

  it('posts the device token after the entry, not before', async () => {
    const push = createFakePushService();
    await openEntryForm({ push });
    await fillEntryForm();
    await submitEntry();
    expect(push.registrations).toEqual([]);

    await pressButton('Done');

    await waitFor(async () => expect(await server.countRequests('PUT /me/device-token')).toBe(1));
  });
});
