import { companyDocumentRoutes } from '@watchround/core/routes/companyDocuments';
import { memberRoutes } from '@watchround/core/routes/members';
import { staffRoutes, staffSubmissionRoutes } from '@watchround/core/routes/staff';
import { transientRoutes } from '@watchround/core/routes/transients';
import { plusDays } from '@watchround/core/time';
import { createTitlePdf } from '../../actions/documents';
import type { SampleCompany } from '../company';

const SERVICE_DAYS = [1250, 420, 2300, 3900, 150, 800];
const DAYS_UNTIL_EXPIRY = [610, 18, 940, 1300, 1600, -6];

async function seedStaffRecords({ now, admin, guards }: SampleCompany): Promise<void> {
  for (const [index, guard] of guards.entries())
    await admin.call(staffRoutes.update, {
      memberId: guard.id,
      name: (await guard.call(memberRoutes.me, {})).name,
      employeeNo: `A-${101 + index}`,
      jobTitle: index % 3 ? 'Site guard' : 'Senior guard',
      hiredOn: plusDays(now, -SERVICE_DAYS[index]!),
      licenceNo: `VK-${48210 + 137 * index}`,
      licenceExpiresOn: plusDays(now, DAYS_UNTIL_EXPIRY[index]!),
      address: `Hämeentie ${12 + 7 * index}, Helsinki`,
    });
  await admin.call(staffRoutes.create, {
    name: 'Sanna Virtanen',
    role: 'guard',
    employeeNo: 'A-120',
    hiredOn: plusDays(now, 7),
  });
  await guards[0]!.call(staffSubmissionRoutes.submit, {
    address: 'Sturenkatu 21 B, Helsinki',
    emergencyContact: 'Matti Laine, 040 555 0142',
  });
}

export async function seedRecords(company: SampleCompany): Promise<void> {
  const { admin } = company;
  await seedStaffRecords(company);
  for (const { title, notes } of [
    { title: 'Security services licence', notes: 'The original is in the office safe.' },
    { title: 'Liability insurance certificate', notes: 'Renews each June.' },
  ])
    await admin.call(companyDocumentRoutes.create, {
      title,
      notes,
      fileName: `${title}.pdf`,
      fileId: await admin.uploadFile(await createTitlePdf(title), 'document'),
    });
  for (const entry of [
    {
      name: 'Marek Tamm',
      idLast4: '4417',
      address: 'Site cabin 2',
      notes: 'Scaffolder, until the facade is finished.',
    },
    { name: '刘洋', idLast4: '203X', address: 'Staff flat 5', notes: 'Lift installer, six weeks.' },
  ])
    await admin.call(transientRoutes.create, entry);
}
