import { alarms } from './emergency/alarms';
import { push } from './emergency/push';
import { sos } from './emergency/sos';

export const emergencyTexts = { alarms, push, sos };
