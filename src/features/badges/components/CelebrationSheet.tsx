import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Coin } from '@/components/Coin';
import { playHaptic } from '@/components/haptics';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { metals } from '@/theme/colors';
import type { Celebration } from '../celebrations';

const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

const spinIn = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.3 }, { rotate: '-90deg' }] } },
  animationDuration: 550,
  animationDelay: 100,
  animationFillMode: 'backwards',
  animationTimingFunction: cubicBezier(0.3, 1.5, 0.6, 1),
} as const;

const styles = StyleSheet.create({
  container: { width: 188, height: 188, alignItems: 'center', justifyContent: 'center' },
});

function RadiantCoin({ coin }: Pick<Celebration, 'coin'>): ReactElement {
  return (
    <Animated.View style={[styles.container, !useReducedMotion() && spinIn]}>
      {RAY_ANGLES.map((angle, index) => (
        <View
          key={angle}
          className="absolute w-1 rounded-full"
          style={{
            height: index % 2 === 0 ? 16 : 8,
            backgroundColor: metals[coin.metal].base,
            transform: [{ rotate: `${angle}deg` }, { translateY: -82 }],
          }}
        />
      ))}
      <Coin {...coin} size={128} />
    </Animated.View>
  );
}

export function CelebrationSheet({
  celebration: { kind, name, coin },
  onClose,
}: SheetProps & { celebration: Celebration }): ReactElement {
  const { t } = useTranslation('badges');
  useEffect(() => playHaptic('success'), []);

  return (
    <BottomSheet onClose={onClose}>
      <View className="items-center gap-2 pb-2">
        <RadiantCoin coin={coin} />
        <Chip tone={kind === 'title' ? 'rank' : 'accent'} label={t(`celebration.${kind}.label`)} />
        <Text variant="title" role="heading" className="text-center">
          {name}
        </Text>
        <Text color="textMuted" className="text-center">
          {t(`celebration.${kind}.message`)}
        </Text>
      </View>
      <Button label={t('celebration.close')} onPress={onClose} />
    </BottomSheet>
  );
}
