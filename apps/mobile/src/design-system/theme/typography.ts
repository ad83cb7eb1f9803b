import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';

export const FONT_SOURCES = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

// Android selects a custom font's weight by family name and ignores fontWeight.
const MEDIUM = 'PlusJakartaSans_500Medium';
const SEMI_BOLD = 'PlusJakartaSans_600SemiBold';
const BOLD = 'PlusJakartaSans_700Bold';
const EXTRA_BOLD = 'PlusJakartaSans_800ExtraBold';

export const TEXT_VARIANTS = {
  amountInput: { fontFamily: EXTRA_BOLD, fontSize: 64, lineHeight: 68, letterSpacing: -1.5 },
  displayLarge: { fontFamily: EXTRA_BOLD, fontSize: 40, lineHeight: 46 },
  displayMedium: { fontFamily: EXTRA_BOLD, fontSize: 36, lineHeight: 42 },
  titleLarge: { fontFamily: EXTRA_BOLD, fontSize: 28, lineHeight: 34 },
  titleMedium: { fontFamily: EXTRA_BOLD, fontSize: 22, lineHeight: 28 },
  titleSmall: { fontFamily: BOLD, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: BOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  captionSmall: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16 },
  captionSmallStrong: { fontFamily: EXTRA_BOLD, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
