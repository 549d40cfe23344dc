import type { Position } from '@watchround/core/fields';
import type { ComponentType } from 'react';
import type { PushService } from './services/pushService';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  check(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

/** `takenAt` is by the device's own clock. */
export type Fix = Position & { takenAt: number };

export interface PositionSource {
  permission: Permission;
  /** Reports a fix every few seconds, until the returned function is called. */
  watch(onFix: (fix: Fix) => void): () => void;
  /** Absent where nothing can run behind a closed screen. */
  background?: {
    permission: Permission;
    /** Must be called while the app loads: the system may start it only to deliver fixes. */
    onFixes(handler: (fixes: Fix[]) => Promise<void>): void;
    /** Starts it under a lasting notification, or starts it again. */
    start(notice: { title: string; body: string }): Promise<void>;
    stop(): Promise<void>;
  };
}

export interface CodeReaderProps {
  isTorchOn: boolean;
  onCode(code: string): void;
}

/** The return value of `require.context`. */
export interface AssetContext {
  keys(): string[];
  (key: string): unknown;
}

/** What an entry point hands to the app. */
export interface AppServices {
  serverUrl: string;
  position: PositionSource;
  CodeReader: ComponentType<CodeReaderProps>;
  push: PushService;
  tileContexts: AssetContext[];
}

/** Not a React context, since tracking also runs with no screen mounted. */
export const services = {} as AppServices;
