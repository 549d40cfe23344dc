import { formats, type Formats } from '@watchround/core/formats';
import { useMemo } from 'react';
import { useMe } from './useMe';
import { useLanguage } from './useText';

/** Formatters for the company's time zone and the current language. */
export function useFormats(): Formats {
  const { timeZone } = useMe().company;
  const language = useLanguage();
  return useMemo(() => formats(timeZone, language), [timeZone, language]);
}
