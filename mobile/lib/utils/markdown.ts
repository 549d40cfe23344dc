import { getDefaults, lexer, Tokenizer, type Token } from 'marked';

// Escapes, code spans and links, whose asterisks and underscores close no outer emphasis.
const OPAQUE_SPAN = /\\[!-~]|(`+)[^`]+\1|\[[^[\]]*\]\([^()]*\)/g;
// CommonMark needs a space after `**注意：**`, where Chinese has none.
const NON_ASCII_BEFORE_ASTERISK = /[^\s!-~](?=\*)/g;
const NON_ASCII = /[^\s!-~]/;

/** Returns a text of the same length, in which only valid closing delimiters remain. */
const maskSource = (source: string): string =>
  source
    .replace(OPAQUE_SPAN, (span) => `[${'a'.repeat(span.length - 2)}]`)
    .replace(NON_ASCII_BEFORE_ASTERISK, 'a');

/**
 * Replaces marked's own mask, whose pattern is joined from literals with named groups. Babel's
 * Hermes preset numbers the groups per literal, so that mask hides all text after a code span.
 */
class EmphasisTokenizer extends Tokenizer {
  override emStrong(source: string, _maskedSource: string, previousCharacter = '') {
    if (!/^[*_]/.test(source)) return undefined;
    const isWordBoundary = source.startsWith('*') && NON_ASCII.test(previousCharacter);
    return super.emStrong(source, maskSource(source), isWordBoundary ? '' : previousCharacter);
  }
}

/** Returns `source` as one text token if its nesting overflows the lexer's call stack. */
export function parseMarkdown(source: string): Token[] {
  try {
    return lexer(source, { ...getDefaults(), tokenizer: new EmphasisTokenizer() });
  } catch {
    return [{ type: 'text', raw: source, text: source }];
  }
}

export const isSafeLink = (href: string): boolean => /^(https?:\/\/|mailto:|tel:)/i.test(href);
