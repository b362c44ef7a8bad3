// The Android adapter. Metro resolves widget.ios.ts on iOS.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import { findWidgetContent, WIDGET_NAME, type WidgetEntry, type WidgetService } from '../widget';
import { renderAndroidWidget } from './widgetLayoutAndroid';

const STORAGE_KEY = 'widgetTimeline';

async function renderStoredWidget(widgetInfo: WidgetInfo): Promise<ReactElement> {
  const timeline = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as WidgetEntry[];
  return renderAndroidWidget(findWidgetContent(timeline, Date.now()), widgetInfo);
}

/** Call while the bundle loads: Android runs the task without mounting any component. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderStoredWidget(widgetInfo))
  );
}

export const deviceWidgetService: WidgetService = {
  async setTimeline(timeline) {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(timeline));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredWidget });
  },
};
