import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { useExportData } from '../api/hooks';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation('account');
  const { mutate: exportData, isPending } = useExportData();
  return (
    <MenuRow
      icon={Download}
      label={t('export.action')}
      value={isPending ? t('export.pending') : undefined}
      onPress={() => {
        if (!isPending) exportData();
      }}
    />
  );
}
