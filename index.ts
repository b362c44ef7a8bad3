import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { registerWidgetTask } from '@/services/device/widget';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');

const services = createDeviceServices(apiUrl);

registerWidgetTask();
registerRootComponent(() => createElement(App, { services }));
