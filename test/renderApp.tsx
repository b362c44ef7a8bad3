import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { App } from '@/App';
import { createFakeServices } from './fakes/services';

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  toast.dismiss();
});

/** Starts the app on whatever the device has stored. `link` is a path such as `me/entries`. */
async function launchApp(services, link) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link ? `deskglow://${link}` : null);
  render(<App services={services} />);
  await screen.findAllByRole('button');
  return services;
}

/** Starts an installed app, signed in as `user` or as a guest. Returns its services. */
export async function renderApp(server, { user, link, services: overrides } = {}) {
  const services = { ...createFakeServices(server.getUrl()), ...overrides };
  await AsyncStorage.setItem('isInstalled', 'true');
  if (user) {
    const { userId, accessToken, refreshToken } = user;
    await services.tokenStorage.save(JSON.stringify({ userId, accessToken, refreshToken }));
  }
  return launchApp(services, link);
}

/** Ends the process and starts it again, keeping only what was stored. */
export async function restartApp(services, link) {
  screen.unmount();
  return launchApp(services, link);
}

/** The cache is stored after a delay, so a restart finds `text` only after this resolves. */
export function waitForStoredCache(text) {
  return waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain(text));
}

export async function setOnline(isOnline) {
  await act(async () => onlineManager.setOnline(isOnline));
}
