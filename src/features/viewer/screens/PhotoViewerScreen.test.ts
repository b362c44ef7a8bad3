import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createFakePhotoLibrary } from '../../../../test/fakes/files';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

async function openEntryPhoto(photoLibrary = createFakePhotoLibrary()) {
  const { id: contestId } = await server.runFactory('createContest');
  const entry = await server.runFactory('createEntry', { contestId, status: 'approved' });
  await renderApp(server, { link: `contests/${contestId}`, services: { photoLibrary } });
  await pressButton(`View photo: ${entry.title}`);
  return entry;
}

it('saves the watermarked copy of an entry photo', async () => {
  const photoLibrary = createFakePhotoLibrary();
  const { photo } = await openEntryPhoto(photoLibrary);

  await pressButton('Save to Photos');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  expect(photoLibrary.savedUrls).toEqual([photo.watermarkedUrl]);
});

it('points to Settings when the permission is refused', async () => {
  await openEntryPhoto(createFakePhotoLibrary({ isPermissionGranted: false }));

  await pressButton('Save to Photos');

  expect(await screen.findByText(/allow Deskglow to add photos in Settings/)).toBeOnTheScreen();
});

it('reports a failed download', async () => {
  await openEntryPhoto({ savePhoto: () => Promise.reject(new Error('The download failed.')) });

  await pressButton('Save to Photos');

  expect(await screen.findByText(/^The photo wasn’t saved/)).toBeOnTheScreen();
});

it('saves the photo chosen with the arrows', async () => {
  const photoLibrary = createFakePhotoLibrary();
  const { id, photos } = await server.runFactory('createSetup', {
    demoPhotos: ['gift-mouse', 'gift-keyboard'],
  });
  await renderApp(server, { link: `setups/${id}`, services: { photoLibrary } });
  await pressButton(/1 of 2/);
  await screen.findByText('1 / 2');

  await pressButton('Next photo');
  await screen.findByText('2 / 2');
  await pressButton('Save to Photos');

  await screen.findByText('Saved to your photos');
  expect(photoLibrary.savedUrls).toEqual([photos[1].watermarkedUrl]);
});

it('returns to the contest when closed', async () => {
  await openEntryPhoto();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Enter contest' })).toBeOnTheScreen();
});
