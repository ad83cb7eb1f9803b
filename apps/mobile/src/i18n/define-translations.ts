import type { Localized } from '@relais/contracts';

export interface TranslationTree {
  [key: string]: string | TranslationTree;
}

/**
 * Declares one namespace; `en` must have the keys of `fr`. Write ordinary spaces: those before
 * `? ! : ; » € % km h` become non-breaking when the translations load.
 */
export function defineTranslations<Tree extends TranslationTree>(translations: {
  fr: Tree;
  en: NoInfer<Tree>;
}): Localized<Tree> {
  return translations;
}
