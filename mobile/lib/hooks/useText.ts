import {
  i18n,
  languageOf,
  translator,
  type Language,
  type Translate,
} from '@watchround/core/translate';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  useTranslation(undefined, { i18n });
  return languageOf(i18n.language);
}

export function useText(): Translate {
  const language = useLanguage();
  return useMemo(() => translator(language), [language]);
}
