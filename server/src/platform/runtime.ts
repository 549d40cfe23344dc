import type { Logger } from 'pino';
import type { DocumentEngine } from '../ports/documentEngine';
import type { FaceEngine } from '../ports/faceEngine';
import type { MediaStore } from '../ports/mediaStore';
import type { Mailer, SmsSender } from '../ports/messages';
import type { PushSender } from '../ports/pushSender';
import type { WordConverter } from '../ports/wordConverter';
import type { Bus } from './bus';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface Services {
  settings: Settings;
  log: Logger;
  clock: Clock;
  mailer: Mailer;
  sms: SmsSender | null;
  pushSender: PushSender | null;
  mediaStore: MediaStore;
  faceEngine: FaceEngine;
  documentEngine: DocumentEngine;
  wordConverter: WordConverter;
}

export interface Runtime extends Services {
  database: Database;
  secrets: Secrets;
  bus: Bus;
}

/** State that a module keeps for the life of one server. */
export function perRuntime<T>(create: (runtime: Runtime) => T): (runtime: Runtime) => T {
  const made = new WeakMap<Runtime, T>();
  return (runtime) => {
    if (!made.has(runtime)) made.set(runtime, create(runtime));
    return made.get(runtime) as T;
  };
}
