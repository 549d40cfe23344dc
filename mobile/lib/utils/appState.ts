import { AppState } from 'react-native';

/** Calls `handler` whenever the app returns to the foreground. Returns an unsubscribe function. */
export function onForeground(handler: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handler();
  });
  return () => subscription.remove();
}
