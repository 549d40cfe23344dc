import type { Role } from '@watchround/core/roles';
import type { Download } from '@watchround/core/route';
import { getProfileLink } from '@watchround/core/routes/profiles';
import type { Translate } from '@watchround/core/translate';
import type { Content } from 'pdfmake/interfaces';
import { getAppUrl } from '../../platform/appUrl';
import type { StoredFile } from '../../platform/files';
import { renderPdfReport, type ReportContext } from '../../platform/pdf';
import { createPdfPhoto } from '../media/pdfPhoto';

// ID-1, 85.6 × 54 mm, in points, less the table cell's padding.
const CARD_WIDTH = 234;
const CARD_HEIGHT = 148;

interface CardHolder {
  name: string;
  role: Role;
  profileCodeId: string;
  portrait: StoredFile | null;
}

/** A card to cut out, at the size of a bank card. */
export async function renderPrintedCard(
  ctx: ReportContext,
  t: Translate,
  holder: CardHolder,
): Promise<Download> {
  const url = getAppUrl(ctx.runtime, getProfileLink(holder.profileCodeId));
  const portrait = holder.portrait
    ? Object.assign(await createPdfPhoto(holder.portrait), { fit: [56, 56] })
    : '';
  const identity: Content = [
    { text: ctx.company.name, bold: true, fontSize: 8 },
    portrait,
    { text: holder.name, bold: true, marginTop: 4, lineHeight: 0.85 },
    { text: t(`people.role.${holder.role}`), style: 'muted' },
  ];
  const code: Content[] = [
    { qr: url, fit: 106, eccLevel: 'M', marginTop: 8 },
    { text: t('profiles.printedHint'), fontSize: 7, marginTop: 8 },
  ];
  return renderPdfReport(ctx, t('cards.single'), {
    table: {
      widths: [CARD_WIDTH],
      heights: [CARD_HEIGHT],
      body: [
        [
          {
            margin: 6,
            columnGap: 8,
            columns: [identity, { width: 106, alignment: 'center', stack: code }],
          },
        ],
      ],
    },
  });
}
