import { common } from './general/common';
import { device } from './general/device';
import { error } from './general/error';
import { field } from './general/field';
import { home } from './general/home';
import { map } from './general/map';
import { media } from './general/media';
import { sync } from './general/sync';

export const generalTexts = { common, device, error, field, home, map, media, sync };
