import { z } from 'zod';
import { id } from './fields';

/** A screen's path, such as `/incidents/<id>`. It has no scheme, host, dot or query. */
const appPath = z
  .string()
  .max(200)
  .regex(/^(\/[a-z0-9-]+)+$/);

/** The record from which another is created, and the path of its screen. */
export const sourceFields = { sourceId: id.optional(), sourceLink: appPath.optional() };
