import type { z } from 'zod';
import { isTextKey, type TextKey, type Translate } from './translate';

/** The body of every refusal. The code is the key of its text; messages follow Accept-Language. */
export interface ErrorBody {
  code: TextKey;
  message: string;
  fields?: Record<string, string>;
}

/** Words for zod's own checks. A schema's custom check gives a text key as its message. */
export function issueWording(t: Translate): z.core.$ZodErrorMap {
  return (issue) => {
    if (issue.input == null || issue.input === '') return t('field.required');
    if (issue.code === 'too_big') {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return t('field.tooLong', { limit });
      return t(issue.origin === 'array' ? 'field.tooMany' : 'field.tooBig', { limit });
    }
    if (issue.code === 'too_small') {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return t('field.tooShort', { limit });
      return t(issue.origin === 'array' ? 'field.tooFew' : 'field.tooSmall', { limit });
    }
    if (issue.code === 'invalid_type' && issue.expected === 'number') return t('field.number');
    if (issue.code === 'invalid_type' && issue.expected === 'int') return t('field.wholeNumber');
    return t('field.invalid');
  };
}

export const fieldMessage = (t: Translate, message: string): string =>
  isTextKey(message) ? t(message) : message;
