import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/features/auth/api/hooks';
import { useContests } from '@/features/contests/api/hooks';
import { useServices } from '@/services/services';
import type { WidgetEntry, WidgetService } from '@/services/widget';
import { useUserId } from '@/store/session';
import { createGuestTimeline, createMemberTimeline } from '../widgetTimeline';

function updateWidget(widget: WidgetService, timeline: WidgetEntry[]): void {
  // The member can do nothing about a failure, and the next change writes the timeline again.
  widget.setTimeline(timeline).catch(() => undefined);
}

function MemberWidgetSync({ language }: { language: string }): null {
  const { widget } = useServices();
  const account = useAccount().data;
  const contests = useContests('open').data;

  useEffect(() => {
    if (account && contests) updateWidget(widget, createMemberTimeline(account, contests));
  }, [widget, account, contests, language]);
  return null;
}

/** Keeps the home-screen widget in step with the account, the open contests and the language. */
export function WidgetSync(): ReactElement | null {
  const { widget } = useServices();
  const { language } = useTranslation().i18n;
  const isGuest = useUserId() === null;

  useEffect(() => {
    if (isGuest) updateWidget(widget, createGuestTimeline());
  }, [widget, isGuest, language]);

  return isGuest ? null : <MemberWidgetSync language={language} />;
}
