import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/states/PaginatedList';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/i18n/format';
import { useAuditLog } from '../api/hooks';

function AuditRecordCard({ record }: { record: Schemas['AuditRecord'] }): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const target = [record.subject, record.memberHandle && `@${record.memberHandle}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card className="gap-0.5 p-3">
      <Text variant="bodyStrong">{t(`auditLog.actions.${record.action}`)}</Text>
      {target !== '' && <Text>{target}</Text>}
      {record.reason !== null && <Text color="textMuted">“{record.reason}”</Text>}
      <Text variant="caption" color="textMuted" className="mt-1">
        {record.staffHandle ? `@${record.staffHandle}` : t('common:anonymousMember')} ·{' '}
        {formatDateTime(record.createdAt)}
      </Text>
    </Card>
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const records = useAuditLog();
  return (
    <Screen>
      <Header title={t('auditLog.title')} />
      <PaginatedList
        query={records}
        renderItem={record => <AuditRecordCard record={record} />}
        skeleton={<Skeleton className="h-[88px] rounded-card" />}
        empty={{
          icon: ScrollText,
          title: t('auditLog.emptyTitle'),
          message: t('auditLog.emptyMessage'),
          action: {
            label: t('common:actions.refresh'),
            variant: 'secondary',
            onPress: () => void records.refetch(),
          },
        }}
      />
    </Screen>
  );
}
