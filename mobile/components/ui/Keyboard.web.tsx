import type { PropsWithChildren } from 'react';
import { Column } from './Layout';

/** Browsers scroll the focused input into view themselves. */
export function KeyboardSafeView({ children }: PropsWithChildren) {
  return (
    <Column gap="none" grow>
      {children}
    </Column>
  );
}
