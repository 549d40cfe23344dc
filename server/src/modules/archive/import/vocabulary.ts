import type { Role } from '@watchround/core/roles';
import type { Member } from '@watchround/core/routes/members';
import { normalizeSearchText } from '@watchround/core/rules/keywords';
import { languages, translator, type TextKey } from '@watchround/core/translate';

/** Drops punctuation and bracketed hints, and folds "license" and "number" to one spelling. */
const normalizeLabel = (label: string): string =>
  normalizeSearchText(label)
    .replace(/\([^()]*\)/g, '')
    .replace(/number|#/g, 'no')
    .replace(/license/g, 'licence')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Returns a lookup by the app's own label in each language, or by one of `aliases`. */
function createLookup<Value extends string>(
  aliases: Record<Value, string>,
  getTextKey: (value: Value) => TextKey,
): (label: string) => Value | undefined {
  const valuesByLabel = new Map<string, Value>();
  for (const value of Object.keys(aliases) as Value[]) {
    const ownLabels = languages.map((language) => translator(language)(getTextKey(value)));
    for (const label of [value, ...ownLabels, ...aliases[value].split(',')])
      valuesByLabel.set(normalizeLabel(label), value);
  }
  return (label) => valuesByLabel.get(normalizeLabel(label));
}

const columnAliases = {
  name: 'employee name, staff name, guard name, 名字, 员工姓名, 人员姓名, 保安员姓名',
  role: 'user role, 系统角色',
  status: 'employment status, 在职状态, 员工状态',
  phone:
    'phone no, mobile, mobile no, mobile phone, telephone, tel, 手机, 手机号码, 电话, 电话号码, 联系电话, 联系方式',
  email: 'email address, 电子邮箱, 电子邮件, 邮箱地址',
  employeeNo: 'employee id, staff no, staff id, 员工编号, 员工号, 人员编号',
  jobTitle: 'position, 职位, 岗位',
  hiredOn: 'hire date, date hired, date of hire, hired at, start date, 入职时间, 入职',
  idNumber: 'id card, id card no, national id, passport no, 身份证, 身份证号, 身份证号码, 证件号',
  licenceNo: 'licence, 保安证号, 保安证编号, 保安员证编号, 资格证号, 证书编号, 许可证号',
  licenceExpiresOn:
    'licence expiry date, licence expires, licence expiration, expiry, expiry date, expiration date, valid until, 有效期, 有效期至, 到期日, 到期日期, 保安证有效期, 保安员证有效期, 证书有效期',
  address: 'address, 地址, 家庭住址, 现住址',
  emergencyContact: 'next of kin, 紧急联系方式',
};
export type Column = keyof typeof columnAliases;

export const findColumn = createLookup<Column>(columnAliases, (column) => `people.${column}`);

export const findRole = createLookup<Role>(
  {
    guard: 'security guard, security officer, 保安, 队员',
    supervisor: 'dispatcher, 队长, 调度员',
    admin: 'administrator, company admin, 公司管理员',
    gate: 'gatekeeper, 门卫',
    editor: 'association editor, 协会编辑',
  },
  (role) => `people.role.${role}`,
);

export const findStatus = createLookup<Member['status']>(
  {
    active: 'current, probation, 正式, 试用, 试用期',
    left: 'inactive, resigned, terminated, 离职',
  },
  (status) => `people.status.${status}`,
);
