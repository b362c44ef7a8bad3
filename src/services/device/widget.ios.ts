import { createWidget } from 'expo-widgets';
import { darkColors, gradients } from '@/theme/colors';
import { WIDGET_NAME, type WidgetService } from '../widget';
import { renderIosWidget } from './widgetLayoutIos';

const widget = createWidget(WIDGET_NAME, renderIosWidget);
const theme = { colors: darkColors, gradient: [...gradients.wallet] };

/** WidgetKit renders the stored timeline by itself, so iOS has no task. */
export function registerWidgetTask(): void {}

export const deviceWidgetService: WidgetService = {
  async setTimeline(timeline) {
    widget.updateTimeline(
      timeline.map(({ startsAtMs, content }) => ({
        date: new Date(startsAtMs),
        props: { content, theme },
      }))
    );
  },
};
