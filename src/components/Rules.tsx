import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';
import { type MarkedStyles, useMarkdown } from 'react-native-marked';
import type { Colors } from '@/theme/colors';
import { type TextVariant, textVariants } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { Section } from './Section';
import { Text } from './Text';

function createMarkdownStyles(colors: Colors): MarkedStyles {
  const getStyle = (variant: TextVariant, color: string): TextStyle => ({
    ...textVariants[variant],
    color,
    fontWeight: 'normal',
  });
  const body = getStyle('body', colors.textMuted);
  const heading = {
    ...getStyle('bodyStrong', colors.text),
    borderBottomWidth: 0,
    marginVertical: 4,
    paddingBottom: 0,
  };
  return {
    text: body,
    li: body,
    em: body,
    strikethrough: body,
    strong: getStyle('bodyStrong', colors.text),
    link: { ...getStyle('bodyStrong', colors.accent), fontStyle: 'normal' },
    paragraph: { paddingVertical: 4 },
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    h5: heading,
    h6: heading,
  };
}

/** The rules of a contest, giveaway or quiz, with the notice that the stores require. */
export function Rules({ markdown }: { markdown: string }): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useMemo(() => createMarkdownStyles(colors), [colors]);
  const elements = useMarkdown(markdown, { styles, colorScheme: isDark ? 'dark' : 'light' });

  return (
    <Section title={t('rules.title')}>
      <View>{elements}</View>
      <Text variant="caption" color="textMuted">
        {t('rules.sponsorNotice')}
      </Text>
    </Section>
  );
}
