import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { string } from 'yup';
import { showInfoToast } from '@/components/toasts';
import { i18n } from '@/i18n/i18n';
import type { ReminderService } from '@/services/reminders';

const URL_PREFIX = 'deskglow://';

const idSchema = string().uuid();

type LinkedState = ReturnType<typeof getStateFromPath>;

type StaticLinkingOptions = Omit<LinkingOptions<object>, 'config'> & {
  config: { initialRouteName: 'Tabs' };
};

function hasValidIds(state: NonNullable<LinkedState>): boolean {
  return Object.entries(findFocusedRoute(state)?.params ?? {}).every(
    ([name, value]) => !name.endsWith('Id') || idSchema.isValidSync(value)
  );
}

/** An unknown or truncated link leaves the member where they are, and says so. */
const parseLinkPath: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  if (state && hasValidIds(state)) return state;

  const isAppRoot = /^\/?(\?|$)/.test(path);
  if (!isAppRoot) showInfoToast(i18n.t('notifications:invalidLink'));
  return undefined;
};

/** Routes deep links and notification taps through the screens' `linking` paths. */
export function createLinkingOptions(reminders: ReminderService): StaticLinkingOptions {
  return {
    enabled: true,
    prefixes: [URL_PREFIX],
    config: { initialRouteName: 'Tabs' },
    getStateFromPath: parseLinkPath,
    async getInitialURL() {
      const launchPath = reminders.getLaunchPath();
      return launchPath === null ? Linking.getInitialURL() : URL_PREFIX + launchPath;
    },
    subscribe(openUrl) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
      const unsubscribeFromTaps = reminders.onOpen(path => openUrl(URL_PREFIX + path));
      return () => {
        linkSubscription.remove();
        unsubscribeFromTaps();
      };
    },
  };
}
