import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { copyText } from '@/components/copyText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

interface CopyableRowProps {
  label: string;
  /** What a tap copies. */
  text: string;
  children: ReactNode;
}

export function CopyableRow({ label, text, children }: CopyableRowProps): ReactElement {
  return (
    <Touchable
      label={label}
      aria-valuetext={text}
      onPress={() => copyText(text)}
      className="min-h-11 flex-row items-center gap-2.5 rounded-inner bg-surface-muted px-3 py-2.5"
    >
      {children}
      <Icon icon={Copy} size={16} color="textMuted" />
    </Touchable>
  );
}
