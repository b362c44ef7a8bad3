import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { tabIcons, type TabName } from './tabIcons';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-bar border border-b-0 border-border bg-tab-bar px-1 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {state.routes.map((route, index) => {
        const tabName = route.name as TabName;
        const isSelected = index === state.index;
        const selectTab = (): void => {
          // Lists listen for this event to scroll to the top.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${tabName}`)}
            aria-selected={isSelected}
            onPress={selectTab}
            className="flex-1 items-center gap-0.5"
          >
            <View
              className={clsx(
                'h-[30px] w-[52px] items-center justify-center overflow-hidden rounded-full',
                isSelected && 'bg-primary'
              )}
            >
              <Icon icon={tabIcons[tabName]} color={isSelected ? 'onPrimary' : 'textMuted'} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {t(`tabs.${tabName}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
