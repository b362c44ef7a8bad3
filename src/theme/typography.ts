import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold';
import { BeVietnamPro_800ExtraBold } from '@expo-google-fonts/be-vietnam-pro/800ExtraBold';

/** One family per weight: Android does not resolve `fontWeight` for fonts loaded at run time. */
export const fontAssets = {
  BeVietnamPro_400Regular,
  BeVietnamPro_600SemiBold,
  BeVietnamPro_700Bold,
  BeVietnamPro_800ExtraBold,
};

interface TextVariantStyle {
  fontFamily: keyof typeof fontAssets;
  fontSize: number;
  lineHeight: number;
}

/** The line heights leave room for stacked diacritics such as Ễ. */
export const textVariants = {
  display: { fontFamily: 'BeVietnamPro_800ExtraBold', fontSize: 36, lineHeight: 46 },
  title: { fontFamily: 'BeVietnamPro_800ExtraBold', fontSize: 26, lineHeight: 36 },
  heading: { fontFamily: 'BeVietnamPro_700Bold', fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: 'BeVietnamPro_700Bold', fontSize: 16, lineHeight: 23 },
  button: { fontFamily: 'BeVietnamPro_700Bold', fontSize: 15, lineHeight: 22 },
  body: { fontFamily: 'BeVietnamPro_400Regular', fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: 'BeVietnamPro_600SemiBold', fontSize: 14, lineHeight: 21 },
  label: { fontFamily: 'BeVietnamPro_600SemiBold', fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: 'BeVietnamPro_400Regular', fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: 'BeVietnamPro_600SemiBold', fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 1.5;
