import type { Input } from '@watchround/core/route';
import { articleRoutes } from '@watchround/core/routes/articles';
import { tenderRoutes } from '@watchround/core/routes/tenders';
import type { ApiClient } from '../server/apiClient';
import type { ControlledServer } from '../server/controlledServer';
import { createCompany, inviteMember } from './accounts';

/** Creates an association and returns the client of its editor. */
export async function createAssociationEditor(server: ControlledServer): Promise<ApiClient> {
  const admin = await createCompany(server, { name: 'Guarding Association' });
  await server.querySql('update companies set is_association = true where id = $1', [
    admin.companyId,
  ]);
  return inviteMember(admin, 'editor', 'Eve Editor');
}

/** Returns the tender's id. */
export async function publishTender(
  editor: ApiClient,
  details: Partial<Input<typeof tenderRoutes.create>> = {},
): Promise<string> {
  const { id: tenderId } = await editor.call(tenderRoutes.create, {
    kind: 'notice',
    title: 'Campus guarding',
    region: 'Helsinki',
    body: 'Two posts.',
    ...details,
  });
  await editor.call(tenderRoutes.setState, { tenderId, state: 'published' });
  return tenderId;
}

/** Returns the article's id. */
export async function publishArticle(
  editor: ApiClient,
  details: Input<typeof articleRoutes.create>,
): Promise<string> {
  const { id: articleId } = await editor.call(articleRoutes.create, details);
  await editor.call(articleRoutes.setState, { articleId, state: 'published' });
  return articleId;
}
