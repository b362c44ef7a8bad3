import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { Icon } from '../Icon';

/** A desk whose monitor shows `icon`. */
export function DeskIllustration({ icon }: { icon: LucideIcon }): ReactElement {
  const { accentMuted, illustration, primary, progress } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={168} height={136} viewBox="0 0 168 136">
        <Circle cx={84} cy={62} r={62} fill={accentMuted} />
        <Rect x={37} y={22} width={94} height={64} rx={9} fill={illustration} />
        <Rect x={43} y={28} width={82} height={52} rx={5} fill={primary} />
        <Rect x={77} y={85} width={14} height={17} fill={illustration} />
        <Rect x={2} y={100} width={164} height={8} rx={4} fill={illustration} />
        <Rect x={16} y={104} width={7} height={29} rx={3} fill={illustration} />
        <Rect x={145} y={104} width={7} height={29} rx={3} fill={illustration} />
        <Rect x={12} y={74} width={16} height={27} rx={4} fill={illustration} />
        <Circle cx={20} cy={91} r={4} fill={primary} />
        <Path d="M139 86h18l-3 15h-12z" fill={illustration} />
        <Path
          d="M147 85c-9-3-12-11-10-19 8 3 11 10 10 19zM149 85c-1-11 3-19 12-23 2 11-2 19-12 23z"
          fill={progress}
        />
      </Svg>
      <View className="absolute left-[70px] top-10">
        <Icon icon={icon} size={28} color="onPrimary" strokeWidth={2.5} />
      </View>
    </View>
  );
}
