/** Keys that end in `_one` and `_other` are the plural forms of one key, chosen by `count`. */
export type TextTable = Record<string, [english: string, chinese: string]>;
