import { contractRoutes } from '@watchround/core/routes/contracts';
import { faceRoutes } from '@watchround/core/routes/faces';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { inviteRoutes } from '@watchround/core/routes/invites';
import { MINUTE } from '@watchround/core/time';
import { signIn } from '../../dev/actions/accounts';
import {
  agreeAndVerify,
  sendContract,
  setIdNumber,
  submitSignature,
} from '../../dev/actions/contracts';
import { createStubPhoto } from './faceStub';
import { test as serverTest } from './serverTest';

export const getIdNumber = (member) => `ID${member.id.slice(0, 8)}`;

export async function enrolSigner(admin, member) {
  await setIdNumber(admin, member, getIdNumber(member));
  await admin.call(faceRoutes.add, {
    memberId: member.id,
    photoId: await admin.uploadFile(await createStubPhoto('own')),
  });
}

/** A minute later, joins the record of `member` to a new account, and returns that account's client. */
export async function rejoinMember(admin, member) {
  await admin.server.advanceTime(MINUTE);
  const { code } = await admin.call(inviteRoutes.create, {
    memberId: member.id,
    name: 'Rejoining',
    role: 'guard',
  });
  const client = await signIn(admin.server);
  client.tokens = await client.call(inviteRoutes.accept, { code });
  return client;
}

/** A null `face` declines the face check. */
export const verifySigner = async (signer, contractId, face = 'own') =>
  agreeAndVerify(signer, contractId, getIdNumber(signer), face && (await createStubPhoto(face)));

export async function signContract(signers, contractId) {
  for (const signer of signers) {
    await verifySigner(signer, contractId);
    await submitSignature(signer, contractId);
  }
}

export async function completeContract(signers, contractId) {
  await signContract(signers, contractId);
  await signers[0].server.runDueJobs();
}

export const getContract = (member, contractId) => member.call(contractRoutes.get, { contractId });

export const listSignerStates = async (member, contractId) =>
  (await getContract(member, contractId)).signers.map(({ state }) => state);

export async function downloadPdf(member, contractId) {
  const { pdf } = await getContract(member, contractId);
  return (await member.inject({ url: pdf.url })).rawPayload;
}

export async function countNotices(member, name) {
  const { items } = await member.call(inboxRoutes.list, {});
  return items.filter(({ text }) => text === `contracts.notice.${name}`).length;
}

/** `signers` are the company's two guards, enrolled, and `contractId` is a contract sent to both. */
export const test = serverTest.extend({
  async signers({ company: { admin, guard, secondGuard } }, provide) {
    for (const member of [guard, secondGuard]) await enrolSigner(admin, member);
    await provide([guard, secondGuard]);
  },
  contractId: async ({ company, signers }, provide) =>
    provide(await sendContract(company.admin, signers)),
});
