import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/messages';

const TIMEOUT_MS = 15_000;

export function smtpMailer(url: string, from: string): Mailer {
  const address = new URL(url);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(name)) address.searchParams.set(name, String(TIMEOUT_MS));
  }
  const transport = createTransport(address.href);
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
