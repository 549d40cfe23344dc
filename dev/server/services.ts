import { pino } from 'pino';
import { createDiskMediaStore } from '../../server/src/adapters/diskMediaStore';
import * as documentEngine from '../../server/src/adapters/documents/worker';
import { threadedFaceEngine } from '../../server/src/adapters/faces/threadedFaceEngine';
import { createLibreOfficeConverter } from '../../server/src/adapters/libreOfficeConverter';
import { systemClock } from '../../server/src/platform/clock';
import type { Services } from '../../server/src/platform/runtime';
import { readSettings, settingsSchema } from '../../server/src/platform/settings';

export interface SentMessage {
  channel: 'mail' | 'sms';
  to: string;
  subject?: string;
  text: string;
}

export interface DevServicesOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** Settings, as they would be given in the environment. */
  environment?: Record<string, string | undefined>;
}

/** Its worker thread starts on first use. */
export const realFaceEngine = threadedFaceEngine(new URL('faceWorker.mjs', import.meta.url));

export const DEV_APP_SECRET = 'development-secret-that-protects-nothing';

/** The real adapters, except that mail and SMS go to `onMessage` and documents use no thread. */
export function createDevServices(
  { databaseUrl, mediaDirectory, environment }: DevServicesOptions,
  onMessage: (message: SentMessage) => void,
): Services {
  const defaults = { APP_SECRET: DEV_APP_SECRET, PUBLIC_URL: 'http://localhost', PORT: '0' };
  return {
    settings: readSettings(settingsSchema, {
      ...defaults,
      ...environment,
      DATABASE_URL: databaseUrl,
    }),
    log: pino({ level: 'error' }),
    clock: systemClock,
    mailer: { send: async (mail) => onMessage({ channel: 'mail', ...mail }) },
    sms: { send: async (sms) => onMessage({ channel: 'sms', ...sms }) },
    pushSender: null,
    mediaStore: createDiskMediaStore(mediaDirectory),
    faceEngine: realFaceEngine,
    documentEngine,
    wordConverter: createLibreOfficeConverter(),
  };
}
