import GorhomBottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/useTheme';
import { Text } from '../Text';
import { useIsTopSheet } from './SheetHost';

const fadeOut = FadeOut.duration(150);

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('actions.dismiss')}
      accessibilityHint=""
    />
  );
}

export interface SheetProps {
  /** Called when the member dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  title?: string;
  children: ReactNode;
}

/**
 * Open while it is rendered: `{isOpen && <BottomSheet … />}`. Its content mounts at the root, so
 * it cannot read a context that a screen provides.
 */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<GorhomBottomSheet>(null);
  // A link can open another screen. The sheet then stays mounted, so that its input is kept.
  const isVisible = useIsFocused();
  const isOnTop = useIsTopSheet(isVisible);

  useEffect(() => {
    // Also on hiding: the sheet's field is outside the navigator, and would keep the focus.
    Keyboard.dismiss();
    if (!isVisible) return;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.close();
      return true;
    });
    return () => backSubscription.remove();
  }, [isVisible]);

  // Not BottomSheetModal, which stays on screen when it is unmounted while it opens.
  return (
    <Portal>
      <Animated.View
        exiting={fadeOut}
        pointerEvents={isVisible ? 'auto' : 'none'}
        accessibilityViewIsModal={isOnTop}
        accessibilityElementsHidden={!isOnTop}
        importantForAccessibility={isOnTop ? 'auto' : 'no-hide-descendants'}
        onAccessibilityEscape={() => sheetRef.current?.close()}
        style={StyleSheet.absoluteFill}
      >
        <View collapsable={false} className={clsx('flex-1', !isVisible && 'opacity-0')}>
          <GorhomBottomSheet
            ref={sheetRef}
            onClose={onClose}
            enablePanDownToClose
            backdropComponent={Backdrop}
            backgroundStyle={{ backgroundColor: colors.surface, borderRadius: 30 }}
            handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
            topInset={insets.top}
            maxDynamicContentSize={height - insets.top - 24}
            keyboardBlurBehavior="restore"
            // An accessible container would hide its controls from VoiceOver.
            accessible={false}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-4 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
                {title !== undefined && (
                  <Text variant="heading" role="heading" className="text-center">
                    {title}
                  </Text>
                )}
                {children}
              </View>
            </BottomSheetScrollView>
          </GorhomBottomSheet>
        </View>
      </Animated.View>
    </Portal>
  );
}
