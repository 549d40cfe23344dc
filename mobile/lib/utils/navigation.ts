import { router } from 'expo-router';

/** Falls back to Home when the screen was opened by a link and has no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const getSectionName = (pathname: string): string => pathname.split('/')[1] ?? '';

/** Opens a section and unmounts the screens stacked above the tabs. */
export function switchSection(name: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(`/${name}`);
}
