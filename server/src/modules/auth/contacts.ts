import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import type { Job } from '../../platform/jobs';
import { invalid } from '../../platform/refusal';
import type { Runtime } from '../../platform/runtime';
import type { Settings } from '../../platform/settings';

export interface Contact {
  kind: 'email' | 'phone';
  value: string;
}

/** Reads a contact as people type it, and gives it the one spelling that is stored. */
export function parseContact(
  { settings }: { settings: Pick<Settings, 'PHONE_REGION'> },
  typed: string,
): Contact | null {
  const plain = typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/。/g, '.')
    .toLowerCase();
  if (plain.includes('@'))
    return z.email().safeParse(plain).success ? { kind: 'email', value: plain } : null;
  const phone = parsePhoneNumberFromString(plain, {
    defaultCountry: settings.PHONE_REGION,
    extract: false,
  });
  return phone?.isValid() ? { kind: 'phone', value: phone.number } : null;
}

export function readContact(runtime: Runtime, typed: string): Contact {
  const contact = parseContact(runtime, typed);
  if (!contact) throw invalid('contact', 'auth.badContact');
  return contact;
}

/** A person's contacts that this server is able to write to. */
export function reachableContacts(
  runtime: Runtime,
  person: Record<Contact['kind'], string | null>,
): Contact[] {
  const kinds = runtime.sms ? (['phone', 'email'] as const) : (['email'] as const);
  return kinds.flatMap((kind) => (person[kind] ? [{ kind, value: person[kind] }] : []));
}

interface Letter {
  to: Contact;
  subject: string;
  text: string;
}

export async function sendLetter({ mailer, sms }: Runtime, { to, subject, text }: Letter) {
  if (to.kind === 'email') return mailer.send({ to: to.value, subject, text });
  if (!sms) throw invalid('contact', 'auth.useEmail');
  return sms.send({ to: to.value, text });
}

export const letterJob: Job<Letter> = {
  name: 'auth.letter',
  lane: 'email',
  run: ({ runtime }, letter) => sendLetter(runtime, letter),
};
