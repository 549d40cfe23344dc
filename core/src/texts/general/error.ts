import type { TextTable } from '../textTable';

export const error = {
  badInput: ['Check the marked fields', '请检查标出的项目'],
  forbidden: ['Your role does not allow this', '您的角色无权进行此操作'],
  noConnection: [
    'The server cannot be reached. Check your connection.',
    '无法连接服务器，请检查网络。',
  ],
  notFound: ['This record does not exist, or is not yours to see', '该记录不存在，或您无权查看'],
  server: ['Something went wrong on the server. Try again.', '服务器出错，请重试。'],
  tooLarge: ['This is too large to send', '内容过大，无法发送'],
  tooOften: [
    'Too many attempts. Try again in {{minutes}} min.',
    '尝试次数过多，请 {{minutes}} 分钟后再试。',
  ],
  unauthorised: ['Sign in again', '请重新登录'],
  unreadable: ['The request could not be read', '无法解析该请求'],
} satisfies TextTable;
