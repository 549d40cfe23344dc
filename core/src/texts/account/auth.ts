import type { TextTable } from '../textTable';

export const auth = {
  accessSubject: ['Your Watchround sign-in has changed', '您的 Watchround 登录方式已变更'],
  alreadyMember: ['This account already belongs to a company', '该账号已加入一家公司'],
  badContact: [
    'Enter a full e-mail address, or a phone number with its country code',
    '请输入完整的邮箱地址，或带国家区号的手机号',
  ],
  badServer: [
    'Enter an address such as watchround.example.com',
    '请输入形如 watchround.example.com 的地址',
  ],
  changeServer: ['Change server', '更改服务器'],
  code: ['One-time code', '验证码'],
  codeHint: [
    'We sent six digits to {{contact}}. They work for 5 minutes.',
    '六位验证码已发送至 {{contact}}，5 分钟内有效。',
  ],
  codeResent: ['A new code is on its way', '新的验证码已发送'],
  codeSubject: ['Your Watchround code', '您的 Watchround 验证码'],
  codeText: [
    '{{code}} is your Watchround code. It works for 5 minutes. Do not share it.',
    '您的 Watchround 验证码是 {{code}}，5 分钟内有效，请勿告知他人。',
  ],
  contact: ['Phone number or e-mail', '手机号或邮箱'],
  contactChangedText: [
    "The phone number or e-mail address of your Watchround account was changed. If this was not you, tell your company's admin at once.",
    '您的 Watchround 账号的手机号或邮箱已更改。如非本人操作，请立即联系公司管理员。',
  ],
  contactHint: ['We will send you a one-time code.', '我们将向您发送验证码。'],
  contactTaken: ['Another member already signs in with this', '已有其他成员使用此联系方式登录'],
  createCompany: ['Create company', '创建公司'],
  inviteHint: ["Your company's admin gives you this code.", '邀请码由公司管理员提供。'],
  join: ['Join', '加入'],
  joinCompany: ['Join your company', '加入您的公司'],
  newCompany: ['Set up a new company', '注册新公司'],
  noServer: ["Set your company's server address first", '请先设置公司的服务器地址'],
  notDelivered: ['The code could not be sent. Try again shortly.', '验证码发送失败，请稍后重试。'],
  rejoinedText: [
    'Your staff record at {{company}} was joined to an account by a new invite. If this was not you, tell the company at once.',
    '您在{{company}}的员工档案已通过新的邀请关联到一个账号。如非本人操作，请立即告知公司。',
  ],
  resendCode: ['Send a new code', '重新发送'],
  sendCode: ['Send code', '发送验证码'],
  server: ['Server address', '服务器地址'],
  serverHint: ["Your company's admin knows it.", '可向公司管理员询问。'],
  signIn: ['Sign in', '登录'],
  sixDigits: ['Enter the six digits', '请输入六位数字'],
  tagline: ['Duty, patrol and dispatch for security teams', '保安勤务、巡逻与指挥调度平台'],
  useEmail: [
    'This server sends no text messages. Use your e-mail address.',
    '此服务器不发送短信，请使用邮箱。',
  ],
  welcome: ['You are signed in, and not yet in a company.', '您已登录，但尚未加入公司。'],
  wrongCode: ['The code is wrong or has expired', '验证码错误或已过期'],
} satisfies TextTable;
