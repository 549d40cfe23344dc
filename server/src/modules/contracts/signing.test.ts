import { memberRoutes } from '@watchround/core/routes/members';
import { signingRoutes } from '@watchround/core/routes/signing';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { MINUTE } from '@watchround/core/time';
import { expect } from 'vitest';
import {
  requestSigningCode,
  sampleStrokes,
  sendContract,
  setIdNumber,
  submitSignature,
} from '../../../../dev/actions/contracts';
import {
  countNotices,
  getContract,
  getIdNumber,
  listSignerStates,
  rejoinMember,
  signContract,
  test,
  verifySigner,
} from '../../../../test/support/contractFixtures';
import { createStubPhoto } from '../../../../test/support/faceStub';

const sendWrongIdNumber = (signer, contractId) =>
  signer.send(signingRoutes.verifyIdentity, { contractId, idNumber: 'WRONG123', selfieId: null });
const sendSignature = (signer, contractId, code, strokes = sampleStrokes) =>
  signer.send(signingRoutes.sign, { contractId, code, strokes });
const sendVouch = (voucher, signer, contractId, isConfirmed = true) =>
  voucher.send(signingRoutes.vouch, {
    contractId,
    memberId: signer.id,
    isConfirmed,
    reason: 'Met in person',
  });

test('in sequential mode the second signer waits for the first', async ({
  company: { admin, guard, secondGuard },
  signers,
}) => {
  const contractId = await sendContract(admin, signers, { mode: 'sequential' });
  await expect(verifySigner(secondGuard, contractId)).rejects.toThrow('signing.wrongStep');
  await signContract([guard], contractId);
  expect(await listSignerStates(admin, contractId)).toEqual(['signed', 'invited']);
  expect(await countNotices(secondGuard, 'invited')).toBe(1);
});

test('identity cannot be checked before agreeing', async ({ company: { guard }, contractId }) => {
  expect((await sendWrongIdNumber(guard, contractId)).json().code).toBe('signing.wrongStep');
});

test('an admin cannot sign for a signer', async ({ company: { admin, guard }, contractId }) => {
  await verifySigner(guard, contractId);
  expect(
    (await sendSignature(admin, contractId, await requestSigningCode(guard, contractId)))
      .statusCode,
  ).toBe(404);
});

test('concurrent wrong ID numbers get only five attempts', async ({
  company: { admin, guard },
  contractId,
}) => {
  await guard.call(signingRoutes.agree, { contractId });
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => sendWrongIdNumber(guard, contractId)),
  );
  expect(
    responses.filter((response) => response.json().code === 'signing.wrongIdNumber'),
  ).toHaveLength(5);
  await expect(verifySigner(guard, contractId)).rejects.toThrow('signing.locked');
  expect(await countNotices(admin, 'locked')).toBe(1);
});

test('five wrong codes lock a signer out until an admin resets the attempts', async ({
  company: { admin, guard },
  contractId,
}) => {
  await verifySigner(guard, contractId);
  for (let attempt = 0; attempt < 5; attempt++) await sendSignature(guard, contractId, 'WRONG');
  await expect(submitSignature(guard, contractId)).rejects.toThrow('signing.locked');
  await admin.call(signingRoutes.resetAttempts, { contractId, memberId: guard.id });
  await submitSignature(guard, contractId);
  expect(await listSignerStates(admin, contractId)).toEqual(['signed', 'invited']);
});

test("one contract's code does not sign another", async ({
  company: { admin, guard },
  contractId,
}) => {
  const otherId = await sendContract(admin, [guard]);
  for (const id of [contractId, otherId]) await verifySigner(guard, id);
  expect(
    (await sendSignature(guard, otherId, await requestSigningCode(guard, contractId))).json().code,
  ).toBe('auth.wrongCode');
});

test.for([{ strokes: [] }, { strokes: [[[10, 10]]] }])(
  'the signature $strokes is refused as empty',
  async ({ strokes }, { company: { guard }, contractId }) => {
    expect((await sendSignature(guard, contractId, '123456', strokes)).json().fields).toEqual({
      strokes: 'Draw your signature first',
    });
  },
);

test('a photo without a face asks for a retake', async ({ company: { guard }, contractId }) => {
  await expect(verifySigner(guard, contractId, 'none')).rejects.toThrow('faces.retake.no_face');
});

test('a photo uploaded 11 minutes earlier is refused', async ({
  server,
  company: { guard },
  contractId,
}) => {
  await guard.call(signingRoutes.agree, { contractId });
  const selfieId = await guard.uploadFile(await createStubPhoto('own'));
  await server.advanceTime(11 * MINUTE);
  await expect(
    guard.call(signingRoutes.verifyIdentity, {
      contractId,
      idNumber: getIdNumber(guard),
      selfieId,
    }),
  ).rejects.toThrow('signing.staleSelfie');
});

test('no face is checked without consent', async ({ company: { guard }, contractId }) => {
  await guard.call(memberRoutes.consent, { faceConsent: false, trackConsent: true });
  await expect(verifySigner(guard, contractId)).rejects.toThrow('signing.noFaceConsent');
});

test.for(['doubtful', 'other', null])(
  'with the face %s, signing waits until an admin vouches',
  async (face, { company: { admin, guard }, contractId }) => {
    await verifySigner(guard, contractId, face);
    await expect(submitSignature(guard, contractId)).rejects.toThrow('signing.wrongStep');
    await sendVouch(admin, guard, contractId);
    await submitSignature(guard, contractId);
    expect(await listSignerStates(admin, contractId)).toEqual(['signed', 'invited']);
  },
);

test('a refusal to vouch returns the signer to the identity check', async ({
  company: { admin, guard },
  contractId,
}) => {
  await verifySigner(guard, contractId, 'doubtful');
  await sendVouch(admin, guard, contractId, false);
  expect(await listSignerStates(admin, contractId)).toEqual(['agreed', 'invited']);
});

test('a supervisor cannot vouch for a guard', async ({
  company: { supervisor, guard },
  contractId,
}) => {
  await verifySigner(guard, contractId, 'doubtful');
  expect((await sendVouch(supervisor, guard, contractId)).statusCode).toBe(404);
});

test('a supervisor vouches for the only admin, without seeing the document', async ({
  company: { admin, supervisor },
}) => {
  await setIdNumber(admin, admin, getIdNumber(admin));
  const contractId = await sendContract(admin, [admin]);
  await verifySigner(admin, contractId, null);
  expect((await sendVouch(admin, admin, contractId)).statusCode).toBe(403);
  await sendVouch(supervisor, admin, contractId);
  expect(await getContract(supervisor, contractId)).toMatchObject({
    pdf: null,
    signers: [{ state: 'verified' }],
  });
});

test("a signer's face photo is shown to the admin and not to a co-signer", async ({
  company: { admin, guard, secondGuard },
  contractId,
}) => {
  await verifySigner(guard, contractId, 'doubtful');
  const { selfie } = (await getContract(admin, contractId)).signers[0].faceCheck;
  expect(JSON.stringify(await getContract(secondGuard, contractId))).not.toContain(selfie.id);
});

test('a member who is no signer cannot read the contract', async ({
  company: { supervisor },
  contractId,
}) => {
  await expect(getContract(supervisor, contractId)).rejects.toThrow('returned 404');
});

test('a signer who rejoins with another account must verify again', async ({
  company: { admin, guard },
  contractId,
}) => {
  await verifySigner(guard, contractId);
  await expect(submitSignature(await rejoinMember(admin, guard), contractId)).rejects.toThrow(
    'signing.wrongStep',
  );
});

test('a decline stops the other signers and tells the admin why', async ({
  company: { admin, guard, secondGuard },
  contractId,
}) => {
  await guard.call(signingRoutes.decline, { contractId, reason: 'Wrong rate' });
  await expect(verifySigner(secondGuard, contractId)).rejects.toThrow('contracts.blocked');
  expect((await getContract(admin, contractId)).history.at(-1)).toMatchObject({
    actorName: 'Gia Guard',
    note: 'Wrong rate',
  });
  expect(await countNotices(admin, 'declined')).toBe(1);
});

test('the waiting list follows whose turn it is', async ({
  company: { admin, guard, secondGuard },
  contractId,
}) => {
  await verifySigner(guard, contractId, 'doubtful');
  const link = `/contracts/${contractId}`;
  expect(await guard.call(waitingRoutes.list, {})).toEqual([]);
  expect(await secondGuard.call(waitingRoutes.list, {})).toMatchObject([
    { text: 'contracts.notice.invited', link },
  ]);
  expect(await admin.call(waitingRoutes.list, {})).toMatchObject([
    { text: 'contracts.notice.vouch', link },
  ]);
});
