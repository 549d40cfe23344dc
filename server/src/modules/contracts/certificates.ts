import type { Download } from '@watchround/core/route';
import type { Context } from '../../platform/context';
import type { JobRun } from '../../platform/jobs';
import { found } from '../../platform/refusal';
import type { Credential } from '../../ports/documentEngine';

/** A job or a detached route: no transaction is open while a key is generated. */
type Worker = Pick<JobRun, 'runtime' | 'transact'>;

interface Subject {
  /** `authority`, `seal` or a member id. */
  holder: string;
  name: string;
}

export const getKeyPassphrase = ({ runtime, company }: Context): string =>
  runtime.secrets.hash('signing keys', company.id);

function selectCredential({ db }: Context, { holder, name }: Subject) {
  const query = db
    .selectFrom('signingCertificates')
    .select(['certificate', 'encryptedKey'])
    .where('holder', '=', holder);
  return holder === 'authority' ? query : query.where('name', '=', name);
}

/** Returns the subject's credential, and issues it on first use. Of two concurrent issues, the first is kept. */
export async function ensureCredential(
  { runtime, transact }: Worker,
  subject: Subject,
  authority: Credential | null,
): Promise<Credential> {
  const { storedCredential, ...details } = await transact(async (ctx) => ({
    storedCredential: await selectCredential(ctx, subject).executeTakeFirst(),
    companyName: ctx.company.name,
    issuedAt: ctx.now,
    passphrase: getKeyPassphrase(ctx),
  }));
  if (storedCredential) return storedCredential;
  const credential = await runtime.documentEngine.issueCertificate({
    ...subject,
    ...details,
    authority,
  });
  return transact(async (ctx) => {
    await ctx.db
      .insertInto('signingCertificates')
      .values({ ...subject, ...credential, createdAt: ctx.now })
      .onConflict((row) => row.doNothing())
      .execute();
    return found(selectCredential(ctx, subject));
  });
}

export async function ensureAuthority(worker: Worker): Promise<Credential> {
  const name = await worker.transact(async ({ company }) => `${company.name} CA`);
  return ensureCredential(worker, { holder: 'authority', name }, null);
}

export async function downloadAuthority(worker: Worker): Promise<Download> {
  const { certificate } = await ensureAuthority(worker);
  return {
    name: 'authority.crt',
    contentType: 'application/x-x509-ca-cert',
    body: Buffer.from(certificate),
  };
}
