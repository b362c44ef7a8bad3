import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EntryQueue } from '@/features/entries/components/EntryQueue';
import { ShippingQueue } from '@/features/deliveries/components/ShippingQueue';
import { ReportQueue } from '@/features/moderation/components/ReportQueue';
import { useQueueCounts } from '../api/hooks';

const queues = {
  entries: { Queue: EntryQueue, countField: 'entryCount' },
  reports: { Queue: ReportQueue, countField: 'reportCount' },
  shipping: { Queue: ShippingQueue, countField: 'shippingCount' },
} as const;

type QueueName = keyof typeof queues;

export function StaffScreen(): ReactElement {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const { data: counts } = useQueueCounts();
  const [queueName, setQueueName] = useState<QueueName>('entries');
  const { Queue } = queues[queueName];

  function getLabel(name: QueueName): string {
    const count = counts?.[queues[name].countField];
    return count ? `${t(`queues.${name}`)} · ${count}` : t(`queues.${name}`);
  }

  return (
    <Screen>
      <Header title={t('title')}>
        <Button
          variant="text"
          isCompact
          label={t('tools.title')}
          onPress={() => navigation.navigate('StaffTools')}
        />
      </Header>
      <SegmentedControl
        values={Object.keys(queues) as QueueName[]}
        selectedValue={queueName}
        getLabel={getLabel}
        onSelect={setQueueName}
      />
      <Queue />
    </Screen>
  );
}
