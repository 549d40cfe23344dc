import { because } from '@watchround/core/fields';
import { MAX_KEYWORD_LENGTH, MAX_KEYWORDS } from '@watchround/core/routes/tenders';
import { splitKeywords } from '@watchround/core/rules/keywords';
import { z } from 'zod';

/** All keywords are typed in one field, so errors are reported on the list and not on its items. */
export const keywordsForm = z.object({
  keywords: z
    .string()
    .transform(splitKeywords)
    .pipe(
      z
        .array(z.string())
        .max(MAX_KEYWORDS)
        .refine(
          (keywords) => keywords.every(({ length }) => length <= MAX_KEYWORD_LENGTH),
          because('tenders.keywordTooLong'),
        ),
    ),
});
