import { alarms } from './emergency/alarms';
import { emergencies } from './emergency/emergencies';
import { plans } from './emergency/plans';
import { push } from './emergency/push';
import { sos } from './emergency/sos';

export const emergencyTexts = { alarms, emergencies, plans, push, sos };
