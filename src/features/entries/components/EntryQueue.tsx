import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import type { SheetProps } from '@/components/sheets/BottomSheet';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton } from '@/components/states/Skeleton';
import { showSuccessToast } from '@/components/toasts';
import { usePendingEntries, useRejectEntry } from '../api/hooks';
import { PendingEntryCard } from './PendingEntryCard';

function RejectEntrySheet({
  entry,
  onClose,
}: SheetProps & { entry: Schemas['PendingEntry'] }): ReactElement {
  const { t } = useTranslation('entries');
  const rejectEntry = useRejectEntry(entry);
  return (
    <ReasonSheet
      title={t('review.rejectTitle')}
      message={t('review.rejectMessage', { handle: entry.member.handle })}
      submitLabel={t('review.rejectConfirm')}
      onSubmit={reason =>
        rejectEntry.mutateAsync(reason).then(() => showSuccessToast(t('review.rejected')))
      }
      onClose={onClose}
    />
  );
}

export function EntryQueue(): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const entries = usePendingEntries();
  const [entryToReject, setEntryToReject] = useState<Schemas['PendingEntry'] | null>(null);

  return (
    <>
      <PaginatedList
        query={entries}
        renderItem={entry => (
          <PendingEntryCard entry={entry} onReject={() => setEntryToReject(entry)} />
        )}
        skeleton={<PhotoSkeleton aspectClassName="aspect-[4/3]" />}
        empty={{
          icon: CheckCheck,
          title: t('review.emptyTitle'),
          message: t('review.emptyMessage'),
          action: {
            label: t('common:actions.refresh'),
            variant: 'secondary',
            onPress: () => void entries.refetch(),
          },
        }}
      />
      {entryToReject && (
        <RejectEntrySheet entry={entryToReject} onClose={() => setEntryToReject(null)} />
      )}
    </>
  );
}
