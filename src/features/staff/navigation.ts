import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { AuditLogScreen } from './screens/AuditLogScreen';
import { StaffScreen } from './screens/StaffScreen';
import { StaffToolsScreen } from './screens/StaffToolsScreen';

export const staffScreens = {
  Staff: { screen: StaffScreen, layout: renderWithAccount, linking: 'staff' },
  StaffTools: { screen: StaffToolsScreen, layout: renderWithAccount, linking: 'staff/tools' },
  AuditLog: { screen: AuditLogScreen, layout: renderWithAccount, linking: 'staff/audit-log' },
};
