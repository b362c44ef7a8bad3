import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { type LanguagePreference, usePreferencesStore } from '@/store/preferences';

const PREFERENCES: LanguagePreference[] = ['system', 'vi', 'en'];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('account');
  const preference = usePreferencesStore(state => state.language);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <MenuRow
        icon={Languages}
        label={t('language.title')}
        value={t(`language.${preference}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('language.title')}
          values={PREFERENCES}
          selectedValue={preference}
          getLabel={value => t(`language.${value}`)}
          onSelect={language => usePreferencesStore.setState({ language })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
