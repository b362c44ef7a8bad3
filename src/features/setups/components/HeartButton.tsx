import { clsx } from 'clsx';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showInfoToast } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { formatNumber } from '@/i18n/format';
import { getSession } from '@/store/session';
import { useHeartState } from '../api/heartStore';
import { useToggleHeart } from '../api/hooks';

export const PHOTO_PILL_CLASS_NAME = 'min-h-[26px] gap-1 bg-overlay px-2';

const variants = {
  overlay: { pill: PHOTO_PILL_CLASS_NAME, iconSize: 14, text: 'captionStrong', color: 'onDark' },
  filled: {
    pill: 'min-h-11 gap-2 bg-surface-muted px-4',
    iconSize: 20,
    text: 'button',
    color: 'text',
  },
} as const;

interface HeartButtonProps {
  setup: Schemas['SetupSummary'];
  /** `overlay` is for a button on a photo. */
  variant: keyof typeof variants;
}

export function HeartButton({ setup, variant }: HeartButtonProps): ReactElement {
  const { t } = useTranslation('setups');
  const { isHearted, heartCount } = useHeartState(setup);
  const toggleHeart = useToggleHeart();
  const runAsMember = useMemberAction();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { pill, iconSize, text, color } = variants[variant];

  function pressHeart(): void {
    if (setup.member.id === getSession()?.userId) return showInfoToast(t('errors.own_setup'));
    toggleHeart(setup);
    playHaptic('tap');
    // Reanimated skips this under the reduced-motion setting.
    const peak = withTiming(isHearted ? 0.75 : 1.45, { duration: 110 });
    scale.set(withSequence(peak, withTiming(1, { duration: 170 })));
  }

  return (
    <Touchable
      label={t('heart.label', { title: setup.title })}
      aria-selected={isHearted}
      aria-valuetext={t('heart.count', { count: heartCount })}
      onPress={() => runAsMember(pressHeart)}
      className={clsx('min-h-11 justify-center', variant === 'overlay' && 'px-2')}
    >
      <View className={clsx('flex-row items-center rounded-full', pill)}>
        <Animated.View style={scaleStyle}>
          <Icon
            icon={Heart}
            size={iconSize}
            color={isHearted ? 'heart' : color}
            isFilled={isHearted}
          />
        </Animated.View>
        <Text variant={text} color={color}>
          {formatNumber(heartCount)}
        </Text>
      </View>
    </Touchable>
  );
}
