import { i18n, languageOf, translator, type Translate } from '@watchround/core/translate';

/** For services. Components take `useText`, which follows a change of language. */
export const translate: Translate = (key, params) =>
  translator(languageOf(i18n.language))(key, params);
