import { z } from 'zod';
import { because, optionalText, text } from '../fields';
import { admins } from '../roles';
import { nothing, type RouteTable } from '../route';
import { isTimeZone } from '../time';
import { tokens } from './auth';

const details = z.object({
  name: text(120),
  licenceNo: text(60),
  timeZone: text(60)
    .refine(isTimeZone, because('field.invalid'))
    .meta({ examples: ['Asia/Shanghai'] }),
});

export const companyRoutes = {
  create: {
    summary: 'Create a company and become its admin',
    method: 'POST',
    path: '/companies',
    audience: 'account',
    input: details.extend({ adminName: optionalText(80) }),
    output: tokens,
  },
  timeZones: {
    summary: 'List the time zones that a company can choose',
    method: 'GET',
    path: '/time-zones',
    audience: 'account',
    input: nothing,
    output: z.array(z.string()),
  },
  update: {
    summary: 'Edit the company',
    method: 'PUT',
    path: '/company',
    audience: admins,
    input: details,
    output: nothing,
    changes: ['company'],
  },
} as const satisfies RouteTable;
