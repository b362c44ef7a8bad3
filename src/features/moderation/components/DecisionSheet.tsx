import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import type { SheetProps } from '@/components/sheets/BottomSheet';
import { showSuccessToast } from '@/components/toasts';
import { type Decision, useApplyDecision } from '../api/staffHooks';

/** Asks staff for the reason of a decision, then applies it. */
export function DecisionSheet({
  decision,
  onClose,
}: SheetProps & { decision: Decision }): ReactElement {
  const { t } = useTranslation('moderation');
  const applyDecision = useApplyDecision(decision);
  const { action } = decision;
  const handle = 'member' in decision ? decision.member.handle : '';
  // A feed post has no owner to notify.
  const isPost = 'type' in decision && decision.type === 'post';
  const audience = action === 'dismiss' || isPost ? 'staff' : 'owner';

  return (
    <ReasonSheet
      title={t(`decisions.${action}.title`, { handle })}
      message={`${t(`decisions.${action}.message`)} ${t(`reasonAudience.${audience}`)}`}
      submitLabel={t(`decisions.${action}.confirm`)}
      submitVariant={action === 'hide' || action === 'suspend' ? 'danger' : 'primary'}
      onSubmit={async reason => {
        await applyDecision.mutateAsync(reason);
        showSuccessToast(t(`decisions.${action}.done`, { handle }));
      }}
      onClose={onClose}
    />
  );
}
