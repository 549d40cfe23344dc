import { PDFDocument } from '@cantoo/pdf-lib';
import type { Input } from '@watchround/core/route';
import { contractRoutes } from '@watchround/core/routes/contracts';
import { idNumberRoutes } from '@watchround/core/routes/idNumbers';
import { memberRoutes } from '@watchround/core/routes/members';
import { signingRoutes } from '@watchround/core/routes/signing';
import type { Stroke } from '@watchround/core/rules/contract';
import { plusDays } from '@watchround/core/time';
import type { ApiClient } from '../server/apiClient';
import { takeOneTimeCode } from './accounts';

type DraftDetails = Partial<Input<typeof contractRoutes.create>> & { file?: Uint8Array };

/** A row of loops. */
export const sampleStrokes: Stroke[] = [
  Array.from({ length: 120 }, (_, index) => [
    Math.round(90 + 3.5 * index + 30 * Math.cos(index / 3)),
    Math.round(160 + (90 - index / 2) * Math.sin(index / 3)),
  ]),
];

export async function createTextPdf(title: string, paragraphs: string[] = []): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const page = document.addPage();
  page.drawText(title, { x: 60, y: 760, size: 20 });
  page.drawText(paragraphs.join('\n\n'), {
    x: 60,
    y: 720,
    size: 12,
    lineHeight: 17,
    maxWidth: 470,
  });
  return document.save();
}

export const setIdNumber = (admin: ApiClient, member: ApiClient, idNumber: string) =>
  admin.call(idNumberRoutes.set, { memberId: member.id, idNumber });

/** Runs due jobs until conversion or sealing has ended, since a started server's runner may hold the job. */
export async function finishContractJobs(admin: ApiClient, contractId: string): Promise<void> {
  for (;;) {
    await admin.server.runDueJobs();
    const { document, sealingState } = await admin.call(contractRoutes.get, { contractId });
    if (['ready', 'failed'].includes(document.state) && sealingState !== 'pending') return;
  }
}

/** Creates a draft that is due in a week, and runs the job that prepares its document. */
export async function createDraft(
  admin: ApiClient,
  signers: ApiClient[],
  { file, ...details }: DraftDetails = {},
): Promise<string> {
  const today = admin.server.getTime().slice(0, 10);
  const title = 'Employment contract';
  const { id } = await admin.call(contractRoutes.create, {
    title,
    fileId: await admin.uploadFile(file ?? (await createTextPdf(title)), 'document'),
    mode: 'parallel',
    signerIds: signers.map((signer) => signer.id),
    deadlineOn: plusDays(today, 7),
    startsOn: today,
    endsOn: null,
    ...details,
  });
  await finishContractJobs(admin, id);
  return id;
}

export async function sendContract(...draft: Parameters<typeof createDraft>): Promise<string> {
  const [admin] = draft;
  const contractId = await createDraft(...draft);
  await admin.call(contractRoutes.send, { contractId });
  return contractId;
}

export async function agreeAndVerify(
  signer: ApiClient,
  contractId: string,
  idNumber: string,
  selfie: Uint8Array | null,
): Promise<void> {
  await signer.call(signingRoutes.agree, { contractId });
  await signer.call(signingRoutes.verifyIdentity, {
    contractId,
    idNumber,
    selfieId: selfie && (await signer.uploadFile(selfie)),
  });
}

export async function requestSigningCode(signer: ApiClient, contractId: string): Promise<string> {
  await signer.call(signingRoutes.requestCode, { contractId });
  const { phone, email } = await signer.call(memberRoutes.me, {});
  return takeOneTimeCode(signer.server, (phone ?? email)!);
}

export async function submitSignature(signer: ApiClient, contractId: string): Promise<void> {
  const code = await requestSigningCode(signer, contractId);
  await signer.call(signingRoutes.sign, { contractId, strokes: sampleStrokes, code });
}
