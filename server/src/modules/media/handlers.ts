import type { mediaRoutes } from '@watchround/core/routes/media';
import { randomUUID } from 'node:crypto';
import { inCompany } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { notFound } from '../../platform/refusal';
import { storedFile } from './attachments';
import { receiveUpload } from './upload';

export const mediaHandlers: Handlers<typeof mediaRoutes> = {
  upload: {
    async detached(call, { id = randomUUID(), kind }) {
      await receiveUpload(call, { id, kind });
      return { key: id };
    },
  },

  async read({ runtime }, { ticket }) {
    const [companyId, id, until] = runtime.secrets.unseal('media', ticket) ?? [];
    if (!companyId || !id || Number(until) <= runtime.clock.now()) throw notFound();
    return inCompany(runtime, companyId, (ctx) => storedFile(ctx, id));
  },
};
