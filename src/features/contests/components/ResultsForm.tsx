import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DiscardPrompt } from '@/components/form/DiscardPrompt';
import { ScreenFooter } from '@/components/layout/Screen';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { useCandidates, usePublishResults } from '../api/staffHooks';
import { EntryTile } from './EntryTile';

type Entry = Schemas['PublicEntry'];

function CandidateTile({
  entry,
  rank,
  onPress,
}: {
  entry: Entry;
  rank: number | null;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('contests');
  return (
    <Touchable role="checkbox" label={entry.title} aria-checked={rank !== null} onPress={onPress}>
      <EntryTile entry={entry}>
        {rank !== null && (
          <View className="absolute inset-0 items-start rounded-photo border-[3px] border-primary p-1.5">
            <Chip tone="primary" icon={Trophy} label={t('rank', { count: rank, ordinal: true })} />
          </View>
        )}
      </EntryTile>
    </Touchable>
  );
}

/** Staff tap the winning entries in rank order. */
export function ResultsForm({ contest }: { contest: Schemas['ContestDetail'] }): ReactElement {
  const { t } = useTranslation('contests');
  const candidates = useCandidates(contest.id);
  const publishResults = usePublishResults(contest.id);
  const closeScreen = useCloseScreen();
  const [winners, setWinners] = useState<Entry[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const winnerIds = winners.map(winner => winner.id);
  const nextPrize = contest.prizes[winners.length];
  const summary = winners.map(
    (winner, index) => `${index + 1}. @${winner.member.handle} · ${contest.prizes[index]}`
  );

  function toggleWinner(entry: Entry): void {
    if (winnerIds.includes(entry.id)) setWinners(winners.filter(winner => winner.id !== entry.id));
    else if (nextPrize) setWinners([...winners, entry]);
  }

  function submitResults(): void {
    publishResults.mutate(winnerIds, {
      onSuccess: () => {
        showSuccessToast(t('results.published'));
        closeScreen();
      },
    });
  }

  return (
    <>
      <Text color="textMuted" aria-live="polite" className="px-4">
        {nextPrize ? t('results.next', { prize: nextPrize }) : t('results.complete')}
      </Text>
      <PaginatedList
        query={candidates}
        columnCount={2}
        renderItem={entry => (
          <CandidateTile
            entry={entry}
            rank={winnerIds.indexOf(entry.id) + 1 || null}
            onPress={() => toggleWinner(entry)}
          />
        )}
        skeleton={<PhotoSkeleton aspectClassName="aspect-[4/3]" />}
        empty={{
          icon: Trophy,
          title: t('detail.noEntriesTitle'),
          message: t('results.emptyMessage'),
        }}
      />
      <ScreenFooter>
        <Button
          label={t('results.publish')}
          isDisabled={winners.length === 0 && candidates.data?.length !== 0}
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      </ScreenFooter>
      {isConfirming && (
        <ConfirmSheet
          title={t('results.confirmTitle')}
          message={[...summary, t('results.confirmMessage')].join('\n')}
          action={{
            label: t('results.confirm'),
            isLoading: publishResults.isPending,
            requiresConnection: true,
            onPress: submitResults,
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardPrompt hasUnsavedEdits={winners.length > 0 && !isConfirming} />
    </>
  );
}
