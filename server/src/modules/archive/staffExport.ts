import type { Download } from '@watchround/core/route';
import type { StaffFilters, StaffRecord } from '@watchround/core/routes/members';
import type { Call } from '../../platform/handlers';
import { csvExport } from '../csvExport';
import { listStaffRecords } from '../members/records';

/** A trailing tab stops Excel from reading a code such as 0042 or 12-3 as a number or a date. */
const formatCode = (code: string | null): string | null =>
  code && /^\d[\d.,/eE-]*$/.test(code) ? `${code}\t` : code;

export const exportStaffCsv = (call: Call, filters: StaffFilters): Promise<Download> =>
  csvExport<StaffRecord>(call, {
    title: 'people.title',
    read: (ctx, paging) => listStaffRecords(ctx, { ...filters, ...paging }),
    columns: [
      ['people.name', (record) => record.name],
      ['people.role', (record, { t }) => t(`people.role.${record.role}`)],
      ['people.status', (record, { t }) => t(`people.status.${record.status}`)],
      ['people.phone', (record) => record.phone],
      ['people.email', (record) => record.email],
      ['people.employeeNo', (record) => formatCode(record.employeeNo)],
      ['people.jobTitle', (record) => record.jobTitle],
      ['people.hiredOn', (record) => record.hiredOn],
      ['people.licenceNo', (record) => formatCode(record.licenceNo)],
      ['people.licenceExpiresOn', (record) => record.licenceExpiresOn],
      ['people.idLastFour', (record) => formatCode(record.idLastFour)],
      ['people.address', (record) => record.address],
      ['people.emergencyContact', (record) => formatCode(record.emergencyContact)],
    ],
  });
