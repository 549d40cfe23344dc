import type { Role } from '@watchround/core/roles';
import type { Input } from '@watchround/core/route';
import { authRoutes } from '@watchround/core/routes/auth';
import { companyRoutes } from '@watchround/core/routes/companies';
import { inviteRoutes } from '@watchround/core/routes/invites';
import { memberRoutes } from '@watchround/core/routes/members';
import { randomUUID } from 'node:crypto';
import { ApiClient } from '../server/apiClient';
import type { ControlledServer } from '../server/controlledServer';

export const generateEmail = (): string => `${randomUUID()}@example.test`;

/** Removes the latest message to `contact` from `server.messages`, and returns its one-time code. */
export function takeOneTimeCode({ messages }: ControlledServer, contact: string): string {
  const index = messages.findLastIndex(({ to }) => to === contact);
  const code = messages[index]?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No one-time code was sent to ${contact}`);
  messages.splice(index, 1);
  return code;
}

export async function signIn(
  server: ControlledServer,
  contact = generateEmail(),
): Promise<ApiClient> {
  const client = new ApiClient(server);
  await client.call(authRoutes.requestCode, { contact });
  client.tokens = await client.call(authRoutes.verify, {
    contact,
    code: takeOneTimeCode(server, contact),
  });
  return client;
}

/** Returns the client of the new company's admin. */
export async function createCompany(
  server: ControlledServer,
  { contact, ...details }: Partial<Input<typeof companyRoutes.create>> & { contact?: string } = {},
): Promise<ApiClient> {
  const admin = await signIn(server, contact);
  admin.tokens = await admin.call(companyRoutes.create, {
    name: 'Harbour Guard',
    licenceNo: 'HG-2041',
    timeZone: 'Europe/Helsinki',
    adminName: 'Anna Admin',
    ...details,
  });
  return admin;
}

interface MemberOptions {
  contact?: string;
  /** Null leaves the consent question unanswered. */
  consent?: boolean | null;
}

export async function inviteMember(
  admin: ApiClient,
  role: Role,
  name: string,
  { contact, consent = true }: MemberOptions = {},
): Promise<ApiClient> {
  const { code } = await admin.call(inviteRoutes.create, { name, role });
  const member = await signIn(admin.server, contact);
  member.tokens = await member.call(inviteRoutes.accept, { code });
  if (consent !== null)
    await member.call(memberRoutes.consent, { faceConsent: consent, trackConsent: consent });
  return member;
}
