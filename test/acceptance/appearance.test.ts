import { act, screen } from '@testing-library/react-native';
import { darkColors, lightColors } from '@/theme/colors';
import { pressButton, pressControl, pressTab } from '../actions';
import { renderApp } from '../renderApp';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

// The preset's color scheme is a constant. This one can change, as the device's does.
const mockColorScheme = jest.requireActual('zustand').create(() => ({ value: 'light' }));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () => mockColorScheme(state => state.value),
}));

it('11: shows Vietnamese labels in the dark theme', async () => {
  await renderApp(server);
  await pressTab('Me');
  expect(await screen.findByRole('heading', { name: 'Me' })).toHaveStyle({
    color: lightColors.text,
  });

  await pressButton('Language');
  await pressControl('radio', 'Tiếng Việt');
  await act(async () => mockColorScheme.setState({ value: 'dark' }));

  expect(await screen.findByRole('heading', { name: 'Tôi' })).toHaveStyle({
    color: darkColors.text,
  });
  expect(screen.getByRole('tab', { name: 'Cuộc thi' })).toBeOnTheScreen();
});
