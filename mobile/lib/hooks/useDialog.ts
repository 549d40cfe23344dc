import { useState } from 'react';

export function useDialog(): { isOpen: boolean; open(): void; close(): void } {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
