import type { StaticScreenProps } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { ScreenFooter } from '@/components/layout/Screen';
import { ShareButton } from '@/components/ShareButton';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton } from '@/components/states/Skeleton';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { useContest, useContestEntries } from '../api/hooks';
import { ContestOverview } from '../components/ContestOverview';
import { EnterContestButton } from '../components/EnterContestButton';
import { PublicEntryTile } from '../components/PublicEntryTile';

export function ContestDetailScreen({
  route,
}: StaticScreenProps<{ contestId: string }>): ReactElement {
  const { t } = useTranslation('contests');
  const { contestId } = route.params;
  const entries = useContestEntries(contestId);
  const runAsMember = useMemberAction();
  const [reportedEntryId, setReportedEntryId] = useState<string | null>(null);

  return (
    <HeroScreen
      query={useContest(contestId)}
      getTitle={contest => contest.title}
      renderActions={(contest, variant) => (
        <ShareButton title={contest.title} path={`contests/${contest.id}`} variant={variant} />
      )}
    >
      {(contest, onScroll) => (
        <>
          <PaginatedList
            query={entries}
            header={<ContestOverview contest={contest} />}
            columnCount={2}
            renderItem={entry => (
              <PublicEntryTile
                entry={entry}
                onReport={() => runAsMember(() => setReportedEntryId(entry.id))}
              />
            )}
            skeleton={<PhotoSkeleton aspectClassName="aspect-[4/3]" />}
            empty={{
              icon: Camera,
              title: t('detail.noEntriesTitle'),
              message: t('detail.noEntriesMessage'),
            }}
            onScroll={onScroll}
          />
          <ScreenFooter>
            <EnterContestButton contest={contest} />
          </ScreenFooter>
          {reportedEntryId !== null && (
            <ReportSheet
              targetType="entry"
              targetId={reportedEntryId}
              onClose={() => setReportedEntryId(null)}
            />
          )}
        </>
      )}
    </HeroScreen>
  );
}
