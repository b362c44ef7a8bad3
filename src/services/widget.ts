/** The name under which app.config.ts declares the widget on both platforms. */
export const WIDGET_NAME = 'DeskglowWidget';

/**
 * Translated text, because a widget renders outside the app. No field may be null: iOS stores
 * the content as a property list.
 */
export interface WidgetContent {
  /** The deep link that a tap opens. */
  url: string;
  /** Absent when nobody is signed in. */
  member?: {
    points: string;
    pointsLabel: string;
    rankTitle: string;
    nextRank: string;
    /** The progress towards the next rank title, from 0 to 1. */
    rankFraction: number;
    streak: string;
  };
  /** The next contest, or why there is none to show. */
  notice: { title: string; detail: string };
}

export interface WidgetEntry {
  startsAtMs: number;
  content: WidgetContent;
}

export interface WidgetService {
  /** Replaces everything that the widget has stored. `timeline` is in ascending order. */
  setTimeline(timeline: WidgetEntry[]): Promise<void>;
}

/** The first entry also applies before its start, in case the device clock is set back. */
export function findWidgetContent(
  timeline: WidgetEntry[],
  timeMs: number
): WidgetContent | undefined {
  return (timeline.filter(entry => entry.startsAtMs <= timeMs).pop() ?? timeline[0])?.content;
}
