import { defineTranslations } from '../../i18n/define-translations';

export const homeTranslations = defineTranslations({
  fr: { greeting: 'Bonjour {{firstName}}' },
  en: { greeting: 'Hello {{firstName}}' },
});
