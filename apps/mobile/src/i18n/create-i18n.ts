// Hermes has no Intl.PluralRules; without it, i18next applies English plurals to French.
import 'intl-pluralrules';

import {
  applyNonBreakingSpaces,
  brand,
  LOCALES,
  type ErrorCode,
  type Locale,
  type Localized,
} from '@relais/contracts';
import { createInstance, type i18n as I18n } from 'i18next';

import type { TranslationTree } from './define-translations';
import { errorMessages, namespaces } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['fr'] } & {
      errors: Record<string, string>;
    };
  }
}

function typesetTree(tree: TranslationTree): TranslationTree {
  return Object.fromEntries(
    Object.entries(tree).map(([key, value]) => [
      key,
      typeof value === 'string' ? applyNonBreakingSpaces(value) : typesetTree(value),
    ]),
  );
}

function selectLocale(
  values: Record<string, Localized<string | TranslationTree>>,
  locale: Locale,
): TranslationTree {
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, value[locale]]));
}

function createResources(locale: Locale): TranslationTree {
  const errors = selectLocale(errorMessages satisfies Record<ErrorCode, Localized<string>>, locale);
  return typesetTree({ ...selectLocale(namespaces, locale), errors });
}

export async function createI18n(language: string): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: Object.fromEntries(LOCALES.map((locale) => [locale, createResources(locale)])),
    // React renders text without interpreting markup.
    interpolation: { escapeValue: false, defaultVariables: { brandName: brand.name } },
  });
  return i18n;
}
