import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { registerWidgetTask } from '@/services/device/widget';
import type { Services } from '@/services/services';
import { getDevelopmentApiUrl } from './apiUrl';
import { createFakePushService } from './fakePushService';

// `localhost` on a phone is the phone. The server runs on the machine that serves the bundle.
const [metroHostname = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
const push = createFakePushService();

registerWidgetTask();
void registerDevMenuItems([{ name: 'Emit a test notification', callback: push.emitNotification }]);

export const phoneServices: Services = {
  ...createDeviceServices(getDevelopmentApiUrl(metroHostname)),
  push,
};
