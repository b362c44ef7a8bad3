import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useStaffPost } from '../api/staffHooks';
import { PostForm } from '../components/PostForm';

function ExistingPostForm({ postId }: { postId: string }): ReactElement {
  return (
    <QueryBoundary query={useStaffPost(postId)} skeleton={<FormSkeleton />} waitsForFreshData>
      {post => <PostForm post={post} />}
    </QueryBoundary>
  );
}

export function PostFormScreen({ route }: StaticScreenProps<{ postId?: string }>): ReactElement {
  const { t } = useTranslation('feed');
  const { postId } = route.params;
  return (
    <Screen>
      <Header isModal title={t(postId ? 'form.editTitle' : 'form.createTitle')} />
      {postId ? <ExistingPostForm postId={postId} /> : <PostForm />}
    </Screen>
  );
}
