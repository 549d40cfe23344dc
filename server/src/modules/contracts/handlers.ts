import type { contractRoutes } from '@watchround/core/routes/contracts';
import type { signingRoutes } from '@watchround/core/routes/signing';
import type { Handlers } from '../../platform/handlers';
import { downloadAuthority } from './certificates';
import { listUncoveredMembers } from './coverage';
import { getContract } from './details';
import { enqueuePreparation } from './documents';
import { copyToDraft, createDraft, deleteDraft, sendDraft, updateDraft } from './drafts';
import { resetAttempts, verifyIdentity, vouchForSigner } from './identity';
import { checkFile, listContracts } from './queries';
import { lockContractInState } from './records';
import { extendDeadline, remindSigners } from './reminders';
import { retrySealing } from './sealing';
import { agreeToSign, declineContract, requestSigningCode, signContract } from './signing';
import { voidContract } from './workflow';

export const contractHandlers: Handlers<typeof contractRoutes> = {
  list: listContracts,
  listUncoveredMembers,
  get: getContract,
  create: createDraft,
  update: updateDraft,
  remove: deleteDraft,
  send: sendDraft,
  remind: remindSigners,
  extendDeadline,
  retrySealing,
  void: voidContract,
  copy: copyToDraft,
  checkFile,
  downloadAuthority: { detached: downloadAuthority },
  async retryConversion(ctx, { contractId }) {
    const { documentId } = await lockContractInState(ctx, contractId, 'draft');
    await enqueuePreparation(ctx, documentId);
  },
};

export const signingHandlers: Handlers<typeof signingRoutes> = {
  agree: agreeToSign,
  verifyIdentity: { detached: verifyIdentity },
  requestCode: { detached: requestSigningCode },
  sign: { detached: signContract },
  decline: declineContract,
  vouch: vouchForSigner,
  resetAttempts,
};
