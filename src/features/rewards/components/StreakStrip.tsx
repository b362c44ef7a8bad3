import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type CheckInState, CYCLE_REWARDS, getCycleDayIndex } from '../checkInCycle';

const DAY_CLASS_NAME = 'size-[34px] items-center justify-center rounded-full';

const popIn = {
  animationName: { from: { transform: [{ scale: 0.2 }] } },
  animationDuration: 450,
  animationTimingFunction: cubicBezier(0.3, 1.9, 0.6, 1),
} as const;

function CompletedDay({ isToday }: { isToday: boolean }): ReactElement {
  const prefersReducedMotion = useReducedMotion();
  return (
    <Animated.View style={isToday && !prefersReducedMotion ? popIn : undefined}>
      <View className={clsx(DAY_CLASS_NAME, isToday ? 'bg-primary' : 'bg-on-dark-fill')}>
        <Icon icon={Check} size={16} strokeWidth={3} color={isToday ? 'onPrimary' : 'primary'} />
      </View>
    </Animated.View>
  );
}

function RemainingDay({ reward, isToday }: { reward: number; isToday: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        DAY_CLASS_NAME,
        'border',
        isToday ? 'border-dashed border-primary' : 'border-on-dark-fill'
      )}
    >
      <Text
        variant="captionStrong"
        color={isToday ? 'primary' : 'onDarkMuted'}
        allowFontScaling={false}
      >
        +{reward}
      </Text>
    </View>
  );
}

export function StreakStrip({ state }: { state: CheckInState }): ReactElement {
  const { t } = useTranslation('rewards');
  const todayIndex = getCycleDayIndex(state);
  const completedCount = todayIndex + (state.hasCheckedInToday ? 1 : 0);

  return (
    <View
      accessible
      role="img"
      aria-label={t('checkIn.stripLabel', { completedCount })}
      className="flex-row justify-between"
    >
      {CYCLE_REWARDS.map((reward, index) =>
        index < completedCount ? (
          <CompletedDay key={index} isToday={index === todayIndex} />
        ) : (
          <RemainingDay key={index} reward={reward} isToday={index === todayIndex} />
        )
      )}
    </View>
  );
}
