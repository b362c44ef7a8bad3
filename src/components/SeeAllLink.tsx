import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The `accessory` of a `Section`. Its negative margin keeps the title row at its own height. */
export function SeeAllLink({ onPress }: { onPress: () => void }): ReactElement {
  const label = useTranslation().t('actions.seeAll');
  return (
    <Touchable label={label} onPress={onPress} className="-my-2.5 min-h-11 justify-center pl-3">
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}
