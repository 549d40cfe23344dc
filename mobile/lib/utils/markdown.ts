import { lexer, type Token } from 'marked';

/** Returns `source` as one text token if its nesting overflows the lexer's call stack. */
export function parseMarkdown(source: string): Token[] {
  try {
    return lexer(source);
  } catch {
    return [{ type: 'text', raw: source, text: source }];
  }
}

export const isSafeLink = (href: string): boolean => /^(https?:\/\/|mailto:|tel:)/i.test(href);
