import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { openPost } from '../openPost';

interface PostMenuProps extends SheetProps {
  post: Schemas['GroupPost'];
  onReport: () => void;
}

export function PostMenu({ post, onReport, onClose }: PostMenuProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);

  function selectAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <BottomSheet onClose={onClose}>
      <Card>
        <MenuRow
          icon={ExternalLink}
          label={t('post.open')}
          onPress={() => selectAction(() => openPost(post))}
        />
        <MenuRow
          icon={Flag}
          label={t('common:actions.report')}
          onPress={() => selectAction(onReport)}
        />
      </Card>
    </BottomSheet>
  );
}
