import { useEffect, type PropsWithChildren } from 'react';
import { useLanguage } from '@/lib/hooks/useText';

/** Browsers handle gestures and the keyboard themselves, but need the document's language. */
export function NativeProviders({ children }: PropsWithChildren) {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return children;
}
