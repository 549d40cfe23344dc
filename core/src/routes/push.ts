import { z } from 'zod';
import { text } from '../fields';
import { roles } from '../roles';
import { nothing, type RouteTable } from '../route';

export const optionalPushKinds = ['incidents', 'duty', 'office', 'publications'] as const;
export type OptionalPushKind = (typeof optionalPushKinds)[number];
export type PushKind = 'alarm' | OptionalPushKind;

const sectionsByKind: [PushKind, string[]][] = [
  ['alarm', ['alarms', 'emergencies', 'sos']],
  ['incidents', ['incidents']],
  ['duty', ['attendance', 'cards', 'duty', 'gate', 'patrol', 'rounds', 'runs', 'shifts', 'tasks']],
  ['publications', ['tenders', 'culture']],
];

/** A notification's kind follows from the first segment of its `link`. */
export function getPushKind(link: string): PushKind {
  const section = link.split(/[/?]/)[1] ?? '';
  return sectionsByKind.find(([, sections]) => sections.includes(section))?.[0] ?? 'office';
}

/** The decrypted body of a push message, in the format that the Android receiver displays. */
export interface PushPayload {
  /** A notification replaces an earlier one with the same id. */
  id: number;
  title: string;
  body: string;
  url: string;
  /** Android has one notification channel per type. */
  type: PushKind;
}

const createKeySchema = (length: number) =>
  z
    .string()
    .regex(new RegExp(`^[\\w-]{${length}}=*$`))
    .meta({ examples: ['A'.repeat(length)] });

const optionalPushKind = z.enum(optionalPushKinds);

export const pushRoutes = {
  getSettings: {
    summary: "Read my muted notification kinds, and the server's VAPID key if push is set up",
    method: 'GET',
    path: '/push/settings',
    audience: roles,
    input: nothing,
    output: z.object({ mutedKinds: z.array(optionalPushKind), publicKey: z.string().nullable() }),
    reads: ['push'],
  },
  setMuted: {
    summary: 'Mute or unmute one notification kind. Alarms cannot be muted',
    method: 'PUT',
    path: '/push/settings',
    audience: roles,
    input: z.object({ kind: optionalPushKind, isMuted: z.boolean() }),
    output: nothing,
    changes: ['push'],
  },
  subscribe: {
    summary: "Store this session's Web Push subscription. Its host must be in PUSH_ORIGINS",
    method: 'PUT',
    path: '/push/subscription',
    audience: roles,
    input: z.object({
      platform: z.enum(['web', 'android']),
      endpoint: text(1000)
        .pipe(z.url())
        .meta({ examples: ['https://push.invalid/topic'] }),
      keys: z.object({ p256dh: createKeySchema(87), auth: createKeySchema(22) }),
    }),
    output: nothing,
  },
  send: {
    summary: 'Push a message to my own devices',
    method: 'POST',
    path: '/push/messages',
    audience: roles,
    input: z.object({ topic: z.enum(['alarm', ...optionalPushKinds]), body: text(200) }),
    output: nothing,
  },
} as const satisfies RouteTable;
