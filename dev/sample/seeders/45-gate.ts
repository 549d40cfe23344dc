import { gateUnitRoutes } from '@watchround/core/routes/gateUnits';
import { visitorRoutes } from '@watchround/core/routes/visitors';
import { MINUTE, plus } from '@watchround/core/time';
import { checkInVisitor } from '../../actions/gate';
import { readFacePhoto } from '../../actions/photos';
import type { SampleCompany } from '../company';

type Visit = [
  name: string,
  idLast4: string,
  host: string,
  purpose: string,
  minutesAgo: number,
  stayMinutes?: number,
];

const visits: Visit[] = [
  ['Oskari Rautio', '7731', 'Building management', 'Overnight lift repair', 1500],
  ['Noora Salmi', '0954', 'Leasing office', 'Viewing a shop unit', 190, 80],
  ['Jonas Berg', '6610', 'Reception', 'Parcel delivery', 130, 12],
  ['Wei Chen', '402X', 'Technical services', 'Fire alarm inspection', 95],
  ['Amina Yusuf', '1187', 'Human resources', 'Job interview', 25],
];

export async function seedRecords({
  server,
  now,
  admin,
  gate,
  posts,
}: SampleCompany): Promise<void> {
  const postId = posts[0]!.id;
  for (const [name, idLast4, host, purpose, minutesAgo, stayMinutes] of visits) {
    const inAt = plus(now, -minutesAgo * MINUTE);
    server.setTime(inAt);
    const photoId = await gate.uploadFile(await readFacePhoto());
    const visitorId = await checkInVisitor(gate, postId, { name, idLast4, host, purpose, photoId });
    if (!stayMinutes) continue;
    server.setTime(plus(inAt, stayMinutes * MINUTE));
    await gate.call(visitorRoutes.checkOut, { visitorId });
  }
  await admin.call(
    gateUnitRoutes.pair,
    await admin.call(gateUnitRoutes.create, { name: 'Goods entrance', postId }),
  );
}
