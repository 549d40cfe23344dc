import type { CallKind } from '@watchround/core/routes/calls';
import { create } from 'zustand';

export interface ActiveCall {
  id: string;
  kind: CallKind;
  peerName: string;
  isOutgoing: boolean;
}

/** The call that the member placed or answered on this device. */
export const useActiveCall = create<ActiveCall | null>(() => null);

export const setActiveCall = (call: ActiveCall | null): void => useActiveCall.setState(call, true);
