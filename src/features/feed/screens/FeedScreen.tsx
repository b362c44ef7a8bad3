import Flame from 'lucide-react-native/icons/flame';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton } from '@/components/states/Skeleton';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { useFeed } from '../api/hooks';
import { PostCard } from '../components/PostCard';
import { PostMenu } from '../components/PostMenu';

const TABS: Schemas['FeedTab'][] = ['latest', 'hot'];

export function FeedScreen(): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const runAsMember = useMemberAction();
  const [tab, setTab] = useState<Schemas['FeedTab']>('latest');
  const [menuPost, setMenuPost] = useState<Schemas['GroupPost'] | null>(null);
  const [reportedPostId, setReportedPostId] = useState<string | null>(null);
  const query = useFeed(tab);

  return (
    <Screen>
      <Header title={t('title')} />
      <SegmentedControl
        values={TABS}
        selectedValue={tab}
        getLabel={value => t(`tabs.${value}`)}
        onSelect={setTab}
      />
      <PaginatedList
        key={tab}
        query={query}
        renderItem={post => <PostCard post={post} onOpenMenu={() => setMenuPost(post)} />}
        skeleton={<PhotoSkeleton aspectClassName="aspect-[5/3]" />}
        empty={{
          icon: tab === 'hot' ? Flame : Newspaper,
          title: t(`empty.${tab}.title`),
          message: t(`empty.${tab}.message`),
          action:
            tab === 'hot'
              ? { label: t('empty.hot.action'), onPress: () => setTab('latest') }
              : {
                  label: t('common:actions.refresh'),
                  variant: 'secondary',
                  onPress: () => void query.refetch(),
                },
        }}
      />
      {menuPost && (
        <PostMenu
          post={menuPost}
          onReport={() => runAsMember(() => setReportedPostId(menuPost.id))}
          onClose={() => setMenuPost(null)}
        />
      )}
      {reportedPostId && (
        <ReportSheet
          targetType="post"
          targetId={reportedPostId}
          onClose={() => setReportedPostId(null)}
        />
      )}
    </Screen>
  );
}
