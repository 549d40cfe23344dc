import { formats as createFormats } from '@watchround/core/formats';
import { translator } from '@watchround/core/translate';
import type { Context } from '../../platform/context';
import type { ContractRow, SignerRow } from './records';

/** The text of the evidence page: one block per signer in order of signing, and the seal last. */
export function describeEvidence(
  { company, now }: Context,
  contract: ContractRow,
  signers: SignerRow[],
  uploadHash: string,
) {
  const t = translator(contract.language);
  const formats = createFormats(company.timeZone, contract.language);
  const formatTime = (instant: string) => `${formats.date(instant)} ${formats.exactTime(instant)}`;

  function describeSigner(signer: SignerRow) {
    const { name, strokes, contact, voucherName, rejoinedAt } = signer.evidence!;
    const evidenceLines = [
      t('evidence.signed', { time: formatTime(signer.signedAt!) }),
      t('evidence.agreed', { time: formatTime(signer.agreedAt!) }),
      t('evidence.idNumber', { lastFour: signer.idLastFour! }),
      t(`signing.face.${signer.faceResult!}`),
    ];
    if (voucherName)
      evidenceLines.push(
        t('evidence.vouched', {
          name: voucherName,
          time: formatTime(signer.verifiedAt!),
          reason: signer.vouchReason!,
        }),
      );
    if (signer.voucherId === signer.memberId) evidenceLines.push(t('evidence.selfVouched'));
    evidenceLines.push(t('evidence.code', { contact }));
    if (rejoinedAt) evidenceLines.push(t('evidence.rejoined', { time: formatTime(rejoinedAt) }));
    return { holder: signer.memberId, name, strokes, evidenceLines };
  }

  const seal = {
    holder: 'seal',
    name: company.name,
    strokes: null,
    evidenceLines: [t('evidence.sealed', { time: formatTime(now) })],
  };
  return {
    heading: t('evidence.heading'),
    summaryLines: [
      t('evidence.title', { title: contract.title }),
      t('evidence.reference', { id: contract.id }),
      t('evidence.term', {
        start: formats.day(contract.startsOn),
        end: contract.endsOn ? formats.day(contract.endsOn) : t('contracts.openEnded'),
      }),
      t('evidence.originalHash', { hash: uploadHash }),
      t('evidence.timeZone', { timeZone: company.timeZone }),
      t('evidence.scope'),
    ],
    blocks: [
      ...[...signers].sort((a, b) => a.signedAt!.localeCompare(b.signedAt!)).map(describeSigner),
      seal,
    ],
  };
}
