import { createInstance } from 'i18next';
import { texts } from './texts';

export const languages = ['en', 'zh-CN'] as const;
export type Language = (typeof languages)[number];

type Areas = typeof texts;
type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
export type TextKey = {
  [Area in keyof Areas]: `${Area}.${Singular<keyof Areas[Area] & string>}`;
}[keyof Areas];

export type TextParams = Record<string, string | number>;
export type Translate = (key: TextKey, params?: TextParams) => string;

function resourceOf(language: Language): Record<string, string> {
  const column = languages.indexOf(language);
  return Object.fromEntries(
    Object.entries(texts).flatMap(([area, entries]) =>
      Object.entries(entries).map(([key, pair]) => [`${area}.${key}`, pair[column]!]),
    ),
  );
}

export const i18n = createInstance();
void i18n.init({
  lng: 'en',
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(languages.map((name) => [name, { translation: resourceOf(name) }])),
});
// `{{name, text}}` takes a text key as its value, so a stored message suits each reader's language.
i18n.services.formatter?.add('text', (value: string, lng) =>
  isTextKey(value) ? i18n.t(value, { lng }) : value,
);

export const translator =
  (language: Language): Translate =>
  (key, params) =>
    i18n.t(key, { lng: language, count: params?.count as number | undefined, replace: params });

export const isTextKey = (text: string): text is TextKey => i18n.exists(text);

export const languageOf = (tag: string | undefined): Language =>
  tag?.toLowerCase().startsWith('zh') ? 'zh-CN' : 'en';
