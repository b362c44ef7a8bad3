import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button, type ButtonProps } from '@/components/Button';
import type { Decision } from '../api/staffHooks';

const variantByAction: Record<Decision['action'], ButtonProps['variant']> = {
  dismiss: 'secondary',
  hide: 'primary',
  restore: 'primary',
  suspend: 'danger',
  lift: 'primary',
};

function listDecisions(
  { type, id, owner, isHidden }: Schemas['ModerationTarget'],
  reportId: string | undefined
): Decision[] {
  const decisions: Decision[] = reportId ? [{ action: 'dismiss', reportId }] : [];
  if (owner && !owner.isStaff && !owner.isSuspended) {
    decisions.push({ action: 'suspend', member: owner });
  }
  if (type !== 'user') {
    decisions.push({ action: isHidden ? 'restore' : 'hide', type, contentId: id });
  } else if (owner?.isSuspended) {
    decisions.push({ action: 'lift', member: owner });
  }
  return decisions;
}

interface DecisionButtonsProps {
  target: Schemas['ModerationTarget'];
  /** Set in the report queue, where the reports can be dismissed. */
  reportId?: string;
  onSelect: (decision: Decision) => void;
}

/** One button for each decision that the target's state allows. */
export function DecisionButtons({
  target,
  reportId,
  onSelect,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      {listDecisions(target, reportId).map(decision => (
        <Button
          key={decision.action}
          variant={variantByAction[decision.action]}
          isCompact
          className="grow"
          label={t(`decisions.${decision.action}.label`)}
          requiresConnection
          onPress={() => onSelect(decision)}
        />
      ))}
    </View>
  );
}
