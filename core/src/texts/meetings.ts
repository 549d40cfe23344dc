import { calls } from './meetings/calls';
import { cameras } from './meetings/cameras';
import { meetings } from './meetings/meetings';
import { room } from './meetings/room';

export const meetingsTexts = { calls, cameras, meetings, room };
