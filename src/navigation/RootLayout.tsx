import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { SheetHost } from '@/components/sheets/SheetHost';
import { useLocaleSync } from '@/features/account/hooks/useLocaleSync';
import { useSessionExpiry } from '@/features/auth/hooks/useSessionExpiry';
import { CelebrationHost } from '@/features/badges/components/CelebrationHost';
import { StreakReminderSync } from '@/features/notifications/components/StreakReminderSync';
import { WidgetSync } from '@/features/widget/components/WidgetSync';
import { useNotificationAlerts } from '@/features/notifications/hooks/useNotificationAlerts';

/** Carries the children of `App` past the static navigator, which accepts none. */
export const OverlayContext = createContext<ReactNode>(null);

/** Its own component, so that its updates do not render the navigator. */
function BackgroundTasks(): null {
  useSessionExpiry();
  useLocaleSync();
  useNotificationAlerts();
  return null;
}

/** What needs the navigation context but belongs to no screen. */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <SheetHost>
      {children}
      <BackgroundTasks />
      <CelebrationHost />
      <StreakReminderSync />
      <WidgetSync />
      {useContext(OverlayContext)}
    </SheetHost>
  );
}
