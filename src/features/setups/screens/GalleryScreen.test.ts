import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { fillField, pressButton, pressControl } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

let member;
let setup;
let heartPath;

beforeEach(async () => {
  member = await server.runFactory('createMember');
  setup = await server.runFactory('createSetup', { title: 'Bàn phím' });
  heartPath = `/setups/${setup.id}/heart`;
});

const getHeart = () => screen.getByRole('button', { name: 'Heart Bàn phím' });
const getHearts = () => screen.getAllByRole('button', { name: /^Heart / });
const getLabel = element => element.props.accessibilityLabel;

async function openGallery(user = member) {
  await renderApp(server, { user, link: 'gallery' });
  await screen.findByText('Bàn phím');
}

function waitForHeartCount(heartCount) {
  return waitFor(async () =>
    expect(await server.request(member, 'get', `/setups/${setup.id}`)).toMatchObject({ heartCount })
  );
}

describe('browsing', () => {
  it('finds a title that is typed without diacritics', async () => {
    await server.runFactory('createSetup', { title: 'Forest desk' });
    await openGallery();

    await fillField('Search setups, brands, models', 'ban phim');

    await waitFor(() => expect(getHearts().map(getLabel)).toEqual(['Heart Bàn phím']));
  });

  it('applies the chosen sort', async () => {
    await server.runFactory('createHeart', { setupId: setup.id });
    await server.runFactory('createSetup', { title: 'Forest desk' });
    await openGallery();

    await pressButton('Sort by');
    await pressControl('radio', 'Newest');

    await waitFor(() => expect(getLabel(getHearts()[0])).toBe('Heart Forest desk'));
  });

  it('renders a setup once when it loses hearts before page 2 loads', async () => {
    const sender = await server.runFactory('createMember');
    await server.runFactory('createHeart', { setupId: setup.id, userId: sender.id });
    for (let index = 0; index < 21; index++) {
      const { id: setupId } = await server.runFactory('createSetup');
      if (index < 19) await server.runFactory('createHeart', { setupId, userId: sender.id });
    }
    await renderApp(server, { user: member, link: 'gallery' });
    const getListedIds = () => screen.UNSAFE_getByType(FlashList).props.data?.map(({ id }) => id);
    await waitFor(() => expect(getListedIds()).toHaveLength(20));
    await server.request(sender, 'delete', heartPath);

    await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());

    await waitFor(() => expect(getListedIds()).toHaveLength(22));
    expect(getListedIds().filter(id => id === setup.id)).toHaveLength(1);
  });

  it('lists the setups that use a tapped gear item', async () => {
    await server.runFactory('createSetup', { title: 'Same keyboard' });
    await server.runFactory('createSetup', { title: 'Other', gearItems: [{ model: 'K3' }] });
    await renderApp(server, { link: `setups/${setup.id}` });

    await pressButton('Keychron Q1 Pro');

    expect(await screen.findByText('Same keyboard')).toBeOnTheScreen();
    expect(screen.queryByText('Other')).toBeNull();
  });
});

describe('a heart', () => {
  it('renders only its own button, in the same frame, and refetches no list', async () => {
    await server.runFactory('createSetup', { title: 'Forest desk' });
    await openGallery();
    const getButtons = () => screen.getAllByRole('button', { name: /Bàn phím|Forest desk/ });
    // A render gives an element a new props object.
    const initialProps = new Set(getButtons().map(button => button.props));

    fireEvent.press(getHeart());

    expect(getHeart()).toHaveTextContent('1');
    await waitForHeartCount(1);
    const renderedButtons = getButtons().filter(button => !initialProps.has(button.props));
    expect(renderedButtons.map(getLabel)).toEqual(['Heart Bàn phím']);
    expect(await server.countRequests('GET /setups')).toBe(1);
  });

  it.each([
    [5, 1, 0],
    [6, 0, 1],
  ])('after %i rapid taps settles at %i', async (tapCount, heartCount, expectedDeleteCount) => {
    await openGallery();

    for (let index = 0; index < tapCount; index++) fireEvent.press(getHeart());

    await waitFor(async () => {
      expect(await server.countRequests(`PUT ${heartPath}`)).toBe(1);
      expect(await server.countRequests(`DELETE ${heartPath}`)).toBe(expectedDeleteCount);
    });
    await waitForHeartCount(heartCount);
    expect(getHeart()).toHaveTextContent(String(heartCount));
  });

  it('agrees between the detail and the grid', async () => {
    await openGallery();
    await pressButton('Bàn phím');
    await screen.findByText('Keychron Q1 Pro');

    await pressButton('Heart Bàn phím');
    await pressButton('Back');

    expect(getHeart()).toBeSelected();
    expect(getHeart()).toHaveTextContent('1');
  });

  it.each([
    ['server-error', 0],
    ['drop-response', 1],
  ])('matches the server after a %s', async (faultKind, heartCount) => {
    await openGallery();
    await server.failRequests(`PUT ${heartPath}`, faultKind);

    await pressButton('Heart Bàn phím');

    await screen.findByText(/Deskglow/);
    await waitFor(() => expect(getHeart()).toHaveTextContent(String(heartCount)));
  });

  it('asks a guest to sign in', async () => {
    await openGallery(null);

    await pressButton('Heart Bàn phím');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
