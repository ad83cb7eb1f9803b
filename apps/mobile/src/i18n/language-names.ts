import type { Localized } from '@relais/contracts';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Localized<string> = { fr: 'Français', en: 'English' };
