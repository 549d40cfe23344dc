import { attendance } from './duty/attendance';
import { dashboard } from './duty/dashboard';
import { dispatch } from './duty/dispatch';
import { posts } from './duty/posts';
import { roster } from './duty/roster';
import { shifts } from './duty/shifts';
import { tracking } from './duty/tracking';

export const dutyTexts = { attendance, dashboard, dispatch, posts, roster, shifts, tracking };
