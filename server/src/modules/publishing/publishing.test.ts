import { articleRoutes } from '@watchround/core/routes/articles';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { tenderRoutes } from '@watchround/core/routes/tenders';
import { splitKeywords } from '@watchround/core/rules/keywords';
import { describe, expect } from 'vitest';
import { createCompany } from '../../../../dev/actions/accounts';
import { createTitlePdf } from '../../../../dev/actions/documents';
import {
  createAssociationEditor,
  publishArticle,
  publishTender,
} from '../../../../dev/actions/publishing';
import { test as serverTest } from '../../../../test/support/serverTest';

const test = serverTest.extend({
  editor: async ({ server }, provide) => provide(await createAssociationEditor(server)),
  reader: async ({ server }, provide) => provide(await createCompany(server)),
});

const DRAFT = { kind: 'notice', title: 'Draft', region: 'Espoo', body: 'Text' };
const listTitles = async (member, filters = {}) =>
  (await member.call(tenderRoutes.list, filters)).items.map(({ title }) => title);

async function listNoticeLinks(member) {
  await member.server.runDueJobs();
  return (await member.call(inboxRoutes.list, {})).items.map(({ link }) => link);
}

describe('tenders', () => {
  test('another company reads a published tender', async ({ editor, reader }) => {
    const tenderId = await publishTender(editor);
    expect(await reader.call(tenderRoutes.get, { tenderId })).toMatchObject({
      publisherName: 'Guarding Association',
      canEdit: false,
    });
  });

  test('an editor deletes a draft', async ({ editor }) => {
    await editor.call(tenderRoutes.remove, {
      tenderId: (await editor.call(tenderRoutes.create, DRAFT)).id,
    });
    expect(await listTitles(editor, { isUnpublished: true })).toEqual([]);
  });

  test('a published tender cannot be deleted', async ({ editor }) => {
    const tenderId = await publishTender(editor);
    expect((await editor.send(tenderRoutes.remove, { tenderId })).statusCode).toBe(404);
  });

  test('drafts and withdrawn tenders are listed only for their editors', async ({
    server,
    editor,
  }) => {
    const otherEditor = await createAssociationEditor(server);
    await editor.call(tenderRoutes.create, DRAFT);
    await editor.call(tenderRoutes.setState, {
      tenderId: await publishTender(editor),
      state: 'withdrawn',
    });
    expect(await listTitles(editor, { isUnpublished: true })).toHaveLength(2);
    expect(await listTitles(otherEditor, { isUnpublished: true })).toEqual([]);
    expect(await listTitles(otherEditor)).toEqual([]);
  });

  test("the association's other roles cannot read a draft", async ({ server, editor }) => {
    const { id: tenderId } = await editor.call(tenderRoutes.create, DRAFT);
    await server.querySql("update members set role = 'guard' where id = $1", [editor.id]);
    expect((await editor.send(tenderRoutes.get, { tenderId })).statusCode).toBe(404);
    expect((await editor.send(tenderRoutes.list, { isUnpublished: true })).statusCode).toBe(403);
  });

  test("another association's editor cannot change a tender", async ({ server, editor }) => {
    const tenderId = await publishTender(editor);
    const otherEditor = await createAssociationEditor(server);
    expect((await otherEditor.send(tenderRoutes.update, { ...DRAFT, tenderId })).statusCode).toBe(
      404,
    );
    expect(
      (await otherEditor.send(tenderRoutes.setState, { tenderId, state: 'withdrawn' })).statusCode,
    ).toBe(404);
  });

  test.for([{ region: '上海' }, { kind: 'award' }, { search: 'ＣＣＴＶ 医院' }])(
    'the list is filtered by %o',
    async (filters, { editor }) => {
      await publishTender(editor);
      await publishTender(editor, {
        title: '医院安保',
        kind: 'award',
        region: '上海',
        body: 'cctv',
      });
      expect(await listTitles(editor, filters)).toEqual(['医院安保']);
    },
  );

  test('a region is listed once in any letter case', async ({ editor }) => {
    await publishTender(editor, { region: 'Helsinki' });
    await publishTender(editor, { region: 'HELSINKI' });
    expect(await editor.call(tenderRoutes.listRegions, {})).toEqual(['Helsinki']);
  });
});

describe('subscriptions', () => {
  test.for([[['CAMPUS']], [['校园']], [['ｃａｍｐｕｓ']], [['campus', 'guarding', '校园']]])(
    '%j gives one notice',
    async ([keywords], { editor, reader }) => {
      await reader.call(tenderRoutes.setSubscription, { keywords });
      const tenderId = await publishTender(editor, { body: '某大学校园安保服务' });
      expect(await listNoticeLinks(reader)).toEqual([`/tenders/${tenderId}`]);
    },
  );

  test('keywords that do not occur give no notice', async ({ editor, reader }) => {
    await reader.call(tenderRoutes.setSubscription, { keywords: ['hospital', '%', '\u200b'] });
    await publishTender(editor);
    expect(await listNoticeLinks(reader)).toEqual([]);
  });

  test('publishing again gives no second notice', async ({ server, editor, reader }) => {
    await reader.call(tenderRoutes.setSubscription, { keywords: ['campus'] });
    const tenderId = await publishTender(editor);
    await server.runDueJobs();
    for (const state of ['withdrawn', 'published'])
      await editor.call(tenderRoutes.setState, { tenderId, state });
    expect(await listNoticeLinks(reader)).toHaveLength(1);
  });

  test('typed keywords split at Latin and Chinese separators', () => {
    expect(splitKeywords('night patrol, 校园 医院、地铁；')).toEqual([
      'night patrol',
      '校园',
      '医院',
      '地铁',
    ]);
  });
});

describe('library', () => {
  const publishDocument = async (editor, bytes) =>
    publishArticle(editor, {
      section: 'library',
      title: 'Guide',
      body: '',
      fileName: 'guide.pdf',
      fileId: await editor.uploadFile(bytes, 'document'),
    });

  test('another company downloads a published file', async ({ editor, reader }) => {
    const bytes = await createTitlePdf('Guide');
    const { file } = await reader.call(articleRoutes.get, {
      articleId: await publishDocument(editor, bytes),
    });
    expect((await reader.inject({ url: file.url })).rawPayload).toEqual(bytes);
  });

  test('a withdrawn document cannot be read', async ({ editor, reader }) => {
    const articleId = await publishDocument(editor, await createTitlePdf('Guide'));
    await editor.call(articleRoutes.setState, { articleId, state: 'withdrawn' });
    expect((await reader.send(articleRoutes.get, { articleId })).statusCode).toBe(404);
  });

  test('deleting a withdrawn document deletes its file', async ({ server, editor }) => {
    const articleId = await publishDocument(editor, await createTitlePdf('Guide'));
    await editor.call(articleRoutes.setState, { articleId, state: 'withdrawn' });
    await editor.call(articleRoutes.remove, { articleId });
    expect(await server.querySql('select id from media')).toEqual([]);
  });

  test('a document needs a file', async ({ editor }) => {
    expect(
      (
        await editor.send(articleRoutes.create, { section: 'library', title: 'Guide', body: '' })
      ).json().fields,
    ).toHaveProperty('fileId');
  });
});
