import { memberRoutes } from '@watchround/core/routes/members';
import { getImportPath, MAX_IMPORT_ROWS, staffRoutes } from '@watchround/core/routes/staff';
import iconv from 'iconv-lite';
import { describe, expect } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createCompany } from '../../../../../dev/actions/accounts';
import { test as serverTest } from '../../../../../test/support/serverTest';
import * as documentEngine from '../../../adapters/documents/worker';
import { listPossibleDays } from './dates';
import { readStaffTable } from './table';

const test = serverTest.extend({
  admin: async ({ server }, provide) => provide(await createCompany(server)),
});

const ID_NUMBER = '11010519491231002X';
const CHINESE_CSV = `姓名,手机号,身份证号,入职日期\n王小明,13800138000,${ID_NUMBER},2021-03-04\n`;

async function importFile(admin, content, { isPreview = false, dateOrder } = {}) {
  const body = new FormData();
  body.append('file', new Blob([content]));
  return (
    await admin.inject({ method: 'POST', url: getImportPath(isPreview, dateOrder), body })
  ).json();
}
const listOutcomes = ({ rows }) => rows.map(({ outcome }) => outcome);
const listGuards = async (admin) => (await admin.call(memberRoutes.list, { role: 'guard' })).items;
const createWorkbook = (rows) =>
  writeXlsxFile(
    rows.map((row) => row.map((value) => ({ value }))),
    { buffer: true, dateFormat: 'dd/mm/yyyy' },
  );

describe('file formats', () => {
  test.for([
    ['UTF-8 with a BOM', `\ufeff${CHINESE_CSV}`],
    ['GBK', iconv.encode(CHINESE_CSV, 'gbk')],
    ['UTF-16 with tabs', iconv.encode(CHINESE_CSV.replaceAll(',', '\t'), 'utf16')],
    ['a formatted phone number', CHINESE_CSV.replace('13800138000', '"13,800,138,000.0"')],
    ['semicolons', CHINESE_CSV.replaceAll(',', ';')],
    ['title, blank and total rows', `员工花名册,,,\n\n${CHINESE_CSV},,,\n合计,1,,\n`],
    [
      'English headings',
      `FULL NAME,Mobile No.,ID Number,Hire date (y-m-d)\n王小明,13800138000,="${ID_NUMBER}",2021-03-04`,
    ],
    [
      'XLSX',
      createWorkbook([
        ['花名册'],
        ['姓名', '手机号', '身份证号', '入职日期'],
        ['王小明', 13800138000, ID_NUMBER, new Date('2021-03-04')],
      ]),
    ],
  ])('%s gives the same cells', async ([, content]) => {
    const { rows } = await readStaffTable(documentEngine, Buffer.from(await content));
    expect(rows.map(({ cells }) => cells)).toEqual([
      { name: '王小明', phone: '13800138000', idNumber: ID_NUMBER, hiredOn: '2021-03-04' },
    ]);
  });

  test.for([
    ['noHeader', 'Person,Phone\nAnn,1'],
    ['noRows', 'Name,Phone\n'],
    ['repeatedColumn', 'Name,Phone,Mobile\nAnn,1,2'],
    ['invalidQuotes', 'Name\n"Ann\nBob'],
    ['tooManyRows', `Name\n${'Ann\n'.repeat(MAX_IMPORT_ROWS + 1)}`],
  ])('a file is refused with %s', async ([code, content]) => {
    await expect(readStaffTable(documentEngine, Buffer.from(content))).rejects.toThrow(
      `staffImport.${code}`,
    );
  });

  test.for([
    '2021/3/4',
    '2021.03.04',
    '2021年3月4日',
    '20210304',
    '44259',
    '4.3.2021',
    '4-Mar-21',
    'Thursday, March 4, 2021',
    '2021-03-04 00:00:00',
    '２０２１－０３－０４',
  ])('%s is 4 March 2021', (cell) => {
    expect(listPossibleDays(cell)).toEqual(['2021-03-04']);
  });
});

test('a preview saves nothing', async ({ admin }) => {
  expect(listOutcomes(await importFile(admin, CHINESE_CSV, { isPreview: true }))).toEqual(['new']);
  expect(await listGuards(admin)).toEqual([]);
});

test('the report holds only the last four characters of an ID number', async ({ admin }) => {
  const report = await importFile(admin, CHINESE_CSV);
  expect(report.rows[0].values.idLastFour).toBe('002X');
  expect(JSON.stringify(report)).not.toContain(ID_NUMBER);
});

test('a second import adds nobody, with or without identifiers', async ({ admin }) => {
  const csv = `${CHINESE_CSV}王小明,13900139000,,\n李雷,,,\n`;
  await importFile(admin, csv);
  expect(listOutcomes(await importFile(admin, csv))).toEqual([
    'unchanged',
    'unchanged',
    'unchanged',
  ]);
  expect(await listGuards(admin)).toHaveLength(3);
});

test('two concurrent imports add a person once', async ({ admin }) => {
  await Promise.all([importFile(admin, 'Name\nAnn'), importFile(admin, 'Name\nAnn')]);
  expect(await listGuards(admin)).toHaveLength(1);
});

test('a later import updates filled cells and keeps the rest', async ({ admin }) => {
  await importFile(admin, 'Name,Licence no,Expiry,Position\nAnn,VK-1,2027-01-01,Driver');
  await importFile(admin, 'Name,Licence no,Expiry,Position,Role\nAnn,VK-1,2030-01-01,,Admin');
  expect(await listGuards(admin)).toMatchObject([
    { licenceExpiresOn: '2030-01-01', jobTitle: 'Driver', role: 'guard' },
  ]);
});

test('an import does not rehire a leaver', async ({ admin }) => {
  await importFile(admin, CHINESE_CSV);
  await admin.call(memberRoutes.remove, { memberId: (await listGuards(admin))[0].id });
  await importFile(admin, CHINESE_CSV);
  expect(await listGuards(admin)).toEqual([]);
});

test('each invalid row gets its own error, and valid rows are saved', async ({ admin }) => {
  const { rows } = await importFile(
    admin,
    'Name,Staff no,Role,Hired\nAnn,1,,\n\nBob,1,,\n,3,,\nDee,4,Editor,\nEd,5,,2021-02-30',
  );
  expect(rows.map(({ rowNumber, errors }) => [rowNumber, ...errors])).toEqual([
    [2],
    [4, 'Employee number: Same as in row 2'],
    [5, 'Full name: This is required'],
    [6, 'Role: Only an association can have editors'],
    [7, 'Hired: 2021-02-30 is not a date'],
  ]);
  expect(await listGuards(admin)).toMatchObject([{ name: 'Ann' }]);
});

test("another person's ID number is an error", async ({ admin }) => {
  await importFile(admin, CHINESE_CSV);
  expect((await importFile(admin, `Name,ID number\nAnn,${ID_NUMBER}`)).rows[0].errors).toEqual([
    'ID number: Already used by 王小明',
  ]);
});

test('a name that two members share matches neither', async ({ admin }) => {
  await importFile(admin, '姓名,工号\n张伟,1\n张伟,2');
  expect(listOutcomes(await importFile(admin, '姓名,职务\n张伟,班长'))).toEqual(['error']);
});

test('an ID number in a numeric cell is an error', async ({ admin }) => {
  const { rows } = await importFile(
    admin,
    await createWorkbook([
      ['Name', 'ID number'],
      ['Ann', 110105194912310000],
    ]),
  );
  expect(rows[0].errors[0]).toContain('cut off digits');
});

describe('date order', () => {
  const AMBIGUOUS_CSV = 'Name,Hired\nAnn,03/04/2021';

  test('is not guessed', async ({ admin }) => {
    expect(await importFile(admin, AMBIGUOUS_CSV)).toMatchObject({
      hasAmbiguousDates: true,
      rows: [{ outcome: 'error' }],
    });
  });

  test('follows another date in the file', async ({ admin }) => {
    expect(
      (await importFile(admin, `${AMBIGUOUS_CSV}\nBob,03/25/2021`)).rows[0].values.hiredOn,
    ).toBe('2021-03-04');
  });

  test("follows the admin's choice", async ({ admin }) => {
    expect(
      (await importFile(admin, AMBIGUOUS_CSV, { dateOrder: 'dayFirst' })).rows[0].values.hiredOn,
    ).toBe('2021-04-03');
  });
});

describe('export', () => {
  const CSV =
    'Name,Phone,Staff no,Licence no,Expiry\n=Ann,13800138000,0042,123456789012345678,2030-01-01';

  test('has a BOM, and keeps formulas and digit codes as text', async ({ admin }) => {
    await importFile(admin, CSV);
    const { body } = await admin.send(staffRoutes.exportCsv, { role: 'guard' });
    expect(body).toMatch(/^\ufeffFull name,/);
    expect(body.split('\r\n')[1]).toBe(
      "'=Ann,Guard,Employed,'+8613800138000,,0042\t,,2027-02-01,123456789012345678\t,2030-01-01,,,",
    );
  });

  test.for(['en', 'zh-CN'])('in %s imports again unchanged', async (language, { admin }) => {
    await importFile(admin, CSV);
    const { rawPayload } = await admin.send(
      staffRoutes.exportCsv,
      {},
      { 'accept-language': language },
    );
    const report = await importFile(admin, rawPayload);
    expect(listOutcomes(report)).toEqual(['unchanged', 'unchanged']);
    expect(report.ignoredColumns).toHaveLength(1);
  });
});
