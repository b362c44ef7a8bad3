import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatTimeAgo } from '@/i18n/format';
import type { Decision } from '../api/staffHooks';
import { DecisionButtons } from './DecisionButtons';
import { TargetPreview } from './TargetPreview';

function ReportRow({ report }: { report: Schemas['ReportDetail'] }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon icon={Flag} size={15} color="warning" />
      </View>
      <View className="flex-1">
        <Text variant="label">{t(`categories.${report.category}`)}</Text>
        {report.reason !== '' && <Text>{report.reason}</Text>}
        <Text variant="caption" color="textMuted">
          {report.reporterHandle ? `@${report.reporterHandle}` : t('common:anonymousMember')} ·{' '}
          {formatTimeAgo(report.createdAt, getServerTime())}
        </Text>
      </View>
    </View>
  );
}

interface ReportCardProps {
  item: Schemas['ReportedItem'];
  onSelectDecision: (decision: Decision) => void;
}

export function ReportCard({ item, onSelectDecision }: ReportCardProps): ReactElement {
  const { t } = useTranslation('moderation');
  const earlierReportCount = item.reportCount - item.latestReports.length;
  return (
    <Card className="gap-2 p-3">
      <TargetPreview target={item.target} />
      <View className="gap-2.5 border-t border-border pt-3">
        {item.latestReports.map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
        {earlierReportCount > 0 && (
          <Text variant="captionStrong" color="warning">
            {t('queue.earlierReports', { count: earlierReportCount })}
          </Text>
        )}
      </View>
      <DecisionButtons target={item.target} reportId={item.id} onSelect={onSelectDecision} />
    </Card>
  );
}
