import {
  findWidgetContent,
  type WidgetContent,
  type WidgetEntry,
  type WidgetService,
} from '@/services/widget';

interface FakeWidgetService extends WidgetService {
  /** What the home screen would show at `timeMs`. */
  getContent(timeMs?: number): WidgetContent | undefined;
}

export function createFakeWidgetService(): FakeWidgetService {
  let storedTimeline: WidgetEntry[] = [];
  return {
    setTimeline: async timeline => void (storedTimeline = timeline),
    getContent: (timeMs = Date.now()) => findWidgetContent(storedTimeline, timeMs),
  };
}
