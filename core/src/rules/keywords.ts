/** Folds letter case, full-width forms and runs of white space, and removes invisible characters. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Splits at Latin and Chinese separators, and at spaces between Chinese characters. */
export const splitKeywords = (input: string): string[] =>
  input
    .replace(/([\u4e00-\u9fff])\s+(?=[\u4e00-\u9fff])/g, '$1,')
    .split(/[,;，；、\n]/)
    .map((keyword) => keyword.trim())
    .filter(Boolean);
