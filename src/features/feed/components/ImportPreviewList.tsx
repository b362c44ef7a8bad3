import { FlashList } from '@shopify/flash-list';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { PostCounts } from './PostCounts';

const toneByStatus = { new: 'accent', updated: 'neutral', skipped: 'danger' } as const;

interface ImportPreviewProps {
  fileName: string;
  preview: Schemas['ImportPreview'];
}

function PreviewRow({
  row,
}: {
  row: Schemas['PreviewPost'] | Schemas['ImportRowError'];
}): ReactElement {
  const { t } = useTranslation('feed');
  const isError = 'code' in row;
  const postStatus = !isError && row.isNew ? 'new' : 'updated';
  const status = isError ? 'skipped' : postStatus;

  return (
    <Card className="mx-4 mt-3 gap-2 p-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" color="textMuted">
          {t('import.row', { rowNumber: row.rowNumber })}
        </Text>
        <Chip tone={toneByStatus[status]} label={t(`import.${status}`)} />
      </View>
      <Text>{isError ? t(`rowErrors.${row.code}`, { value: row.value }) : row.excerpt}</Text>
      {!isError && <PostCounts counts={row} />}
    </Card>
  );
}

function PreviewSummary({ fileName, preview }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation('feed');
  const { posts, errors, missingColumns } = preview;
  const newCount = posts.filter(post => post.isNew).length;
  const columns = missingColumns.map(name => t(`fields.${name}`)).join(', ');

  return (
    <View className="gap-3 px-4 pt-1">
      <View className="flex-row items-center gap-3">
        <IconTile icon={FileSpreadsheet} tone="accent" />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={1}>
            {fileName}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('import.summary', {
              newCount,
              updatedCount: posts.length - newCount,
              skippedCount: errors.length,
            })}
          </Text>
        </View>
      </View>
      <Notice tone="warning" icon={Eye} message={t('staff.publicNotice')} />
      <Text variant="caption" color="textMuted">
        {columns ? t('import.missingColumns', { columns }) : t('import.datedToday')}
      </Text>
    </View>
  );
}

/** The rows with errors come first, so that a long file cannot hide them. */
export function ImportPreviewList({ fileName, preview }: ImportPreviewProps): ReactElement {
  return (
    <FlashList
      data={[...preview.errors, ...preview.posts]}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({ item }) => <PreviewRow row={item} />}
      ListHeaderComponent={<PreviewSummary fileName={fileName} preview={preview} />}
      contentContainerStyle={{ paddingBottom: 16 }}
    />
  );
}
