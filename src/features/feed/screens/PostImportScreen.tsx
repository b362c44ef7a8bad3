import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { getErrorMessage, hasErrorCode, isTransientError } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenFooter } from '@/components/layout/Screen';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { showErrorToast, showSuccessToast } from '@/components/toasts';
import type { LocalFile } from '@/services/photos';
import { useServices } from '@/services/services';
import { useImportPosts, usePreviewImport } from '../api/staffHooks';
import { ImportPreviewList } from '../components/ImportPreviewList';

// Android file providers report a CSV file under any of the last four types.
const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

function PreviewError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const isTooLarge = hasErrorCode(error, 'payload_too_large');
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('import.failedTitle')}
      message={isTooLarge ? t('errors.import_too_large') : getErrorMessage(error)}
      action={
        isTransientError(error)
          ? { label: t('common:actions.retry'), variant: 'secondary', onPress: onRetry }
          : undefined
      }
    />
  );
}

export function PostImportScreen(): ReactElement {
  const { t } = useTranslation('feed');
  const { files } = useServices();
  const closeScreen = useCloseScreen();
  const preview = usePreviewImport();
  const importPosts = useImportPosts();

  async function chooseFile(): Promise<void> {
    const file = await files.pickFile(MIME_TYPES);
    if (file) preview.mutate(file);
  }

  function submitFile(file: LocalFile): void {
    importPosts.mutate(file, {
      onSuccess: ({ postCount }) => {
        showSuccessToast(t('import.done', { count: postCount }));
        closeScreen();
      },
    });
  }

  return (
    <Screen>
      <Header isModal title={t('import.title')} />
      {preview.isSuccess ? (
        <ImportPreviewList fileName={preview.variables.name} preview={preview.data} />
      ) : (
        <ScrollView>
          {preview.isError ? (
            <PreviewError error={preview.error} onRetry={() => preview.mutate(preview.variables)} />
          ) : (
            <EmptyState
              icon={FileSpreadsheet}
              title={t('import.introTitle')}
              message={t('import.intro')}
            />
          )}
        </ScrollView>
      )}
      <ScreenFooter>
        {preview.isSuccess && (
          <Button
            label={t('import.submit', { count: preview.data.posts.length })}
            isDisabled={preview.data.posts.length === 0}
            isLoading={importPosts.isPending}
            requiresConnection
            onPress={() => submitFile(preview.variables)}
          />
        )}
        <Button
          variant={preview.isSuccess ? 'text' : 'primary'}
          label={t(
            preview.isSuccess || preview.isError ? 'import.chooseAnother' : 'import.chooseFile'
          )}
          isDisabled={importPosts.isPending}
          isLoading={preview.isPending}
          requiresConnection
          onPress={() => void chooseFile().catch(showErrorToast)}
        />
      </ScreenFooter>
    </Screen>
  );
}
