import { contractRoutes } from '@watchround/core/routes/contracts';
import { signingRoutes } from '@watchround/core/routes/signing';
import { plusDays } from '@watchround/core/time';
import {
  agreeAndVerify,
  createDraft,
  createTextPdf,
  finishContractJobs,
  sendContract,
  setIdNumber,
  submitSignature,
} from '../../actions/contracts';
import { readFacePhoto } from '../../actions/photos';
import type { SampleCompany } from '../company';

/** guard@example.test has the ID number GUARD001, guard2@example.test GUARD002, and so on. */
const getSampleIdNumber = (guardIndex: number): string => `GUARD00${guardIndex + 1}`;

async function createDocument(title: string, clause: string) {
  const paragraphs = [
    '1. This agreement is between Aurora Security and the employee who signs it.',
    `2. ${clause}`,
    "3. Either party may end it with one month's written notice.",
  ];
  return { title, file: await createTextPdf(title, paragraphs) };
}

export async function seedRecords({ now, admin, guards }: SampleCompany): Promise<void> {
  const [guard, secondGuard] = [guards[0]!, guards[1]!];
  for (const [index, member] of [guard, secondGuard].entries())
    await setIdNumber(admin, member, getSampleIdNumber(index));

  const employmentId = await sendContract(admin, [guard], {
    ...(await createDocument(
      'Fixed-term employment contract',
      'The employee works 38 hours a week as a guard.',
    )),
    endsOn: plusDays(now, 45),
  });
  await agreeAndVerify(guard, employmentId, getSampleIdNumber(0), await readFacePhoto());
  await submitSignature(guard, employmentId);
  await finishContractJobs(admin, employmentId);

  const allowanceId = await sendContract(
    admin,
    [guard],
    await createDocument('Night work allowance', 'Hours between 22:00 and 06:00 earn 15% more.'),
  );
  await guard.call(signingRoutes.decline, { contractId: allowanceId, reason: 'We agreed on 20%.' });
  await admin.call(contractRoutes.void, { contractId: allowanceId, reason: 'The rate was wrong.' });

  const confidentialityId = await sendContract(
    admin,
    [guard, secondGuard],
    await createDocument(
      'Client confidentiality agreement',
      "The employee keeps clients' access codes and floor plans secret.",
    ),
  );
  await agreeAndVerify(secondGuard, confidentialityId, getSampleIdNumber(1), null);

  await createDraft(admin, guards.slice(0, 3), {
    ...(await createDocument('Equipment loan', 'The radio and the torch remain company property.')),
    mode: 'separate',
  });
}
