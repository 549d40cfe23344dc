import { attendance } from './duty/attendance';
import { dashboard } from './duty/dashboard';
import { dispatch } from './duty/dispatch';
import { posts } from './duty/posts';
import { shifts } from './duty/shifts';
import { tracking } from './duty/tracking';

export const dutyTexts = { attendance, dashboard, dispatch, posts, shifts, tracking };
