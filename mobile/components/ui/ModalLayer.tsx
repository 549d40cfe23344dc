import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

export interface ModalLayerProps extends PropsWithChildren {
  label: string;
  /** Called for the Android back button, the Escape key and VoiceOver's escape gesture. */
  onRequestClose(): void;
}

/** Android and browsers stack modals themselves. */
export function ModalLayerProvider({ children }: PropsWithChildren) {
  return children;
}

/** Covers the window while mounted, above all earlier layers. */
export function ModalLayer({ label, ...props }: ModalLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      {...props}
    />
  );
}
