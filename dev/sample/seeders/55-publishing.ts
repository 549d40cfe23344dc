import { tenderRoutes } from '@watchround/core/routes/tenders';
import { DAY, plus } from '@watchround/core/time';
import { createTitlePdf } from '../../actions/documents';
import { publishArticle, publishTender } from '../../actions/publishing';
import type { SampleCompany } from '../company';

const CAMPUS_NOTICE = `The university invites bids for guarding its city campus for **three years**.

## Scope

| Post | Hours | Guards |
| - | - | - |
| Main gate | All day | 2 |
| Library | 08–22 | 1 |
| Night patrol | 22–06 | 2 |

## Bidders need

- a security services licence
- two references from sites of similar size

Bids close 30 days after this notice.`;

const HANDOVER_ARTICLE = `Most things that go missing between shifts were known to someone. Five minutes at the desk keeps them known.

## Before you leave

1. Count the **keys and radios** together.
2. Name every door that is not as it should be.
3. Say who is still on the site, and why.

> If you would want to be told, write it down.`;

const tenders = [
  {
    kind: 'notice',
    region: 'Helsinki',
    title: 'University campus guarding and night patrols',
    body: CAMPUS_NOTICE,
  },
  {
    kind: 'award',
    region: 'Espoo',
    title: 'Metro station patrols awarded',
    body: 'The two-year contract for six stations goes to Westline Security. Four bids were received.',
  },
  {
    kind: 'preview',
    region: 'Vantaa',
    title: 'Hospital reception security to be tendered in spring',
    body: 'The hospital district plans to tender four reception posts. A market hearing comes first.',
  },
  {
    kind: 'notice',
    region: '上海',
    title: '浦东新区产业园保安服务招标公告',
    body: '服务期两年，共需保安员 **24** 名，含门岗、巡逻及监控室值守。',
  },
] as const;

export async function seedRecords({ server, now, editor, guards }: SampleCompany): Promise<void> {
  await guards[0]!.call(tenderRoutes.setSubscription, { keywords: ['campus'] });
  for (const [index, tender] of tenders.entries()) {
    server.setTime(plus(now, -2 * index * DAY));
    await publishTender(editor, tender);
  }
  await editor.call(tenderRoutes.create, {
    kind: 'notice',
    region: 'Helsinki',
    title: 'Harbour terminal screening',
    body: 'Passenger screening at two terminals.',
  });

  await publishArticle(editor, {
    section: 'culture',
    title: 'A good handover takes five minutes',
    body: HANDOVER_ARTICLE,
  });
  await publishArticle(editor, {
    section: 'news',
    title: 'First-aid refresher courses open for booking',
    body: 'Member companies can book up to ten places on each one-day course.',
  });
  const title = 'Guide to lone working';
  await publishArticle(editor, {
    section: 'library',
    title,
    body: 'Check calls, escalation and equipment for single-guard posts.',
    fileName: `${title}.pdf`,
    fileId: await editor.uploadFile(await createTitlePdf(title), 'document'),
  });
}
