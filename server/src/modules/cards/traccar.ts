import {
  gatewayEvent,
  type GatewayEvent,
  type TraccarMessage,
} from '@watchround/core/routes/cardGateway';
import { randomUUID } from 'node:crypto';

// Traccar also reports these device states as alarms. Every other value rings, unknown ones too.
const STATUS_ALARMS = [
  'lowBattery',
  'lowPower',
  'powerOn',
  'powerOff',
  'powerRestored',
  'geofenceEnter',
  'movement',
  'vibration',
  'overspeed',
];

function listAlarmNames(alarm: string | null | undefined): string[] {
  const names = (alarm ?? '').split(',').map((name) => name.trim());
  return names.filter((name) => name !== '' && !STATUS_ALARMS.includes(name));
}

/** Converts a forwarded position to gateway events, alarms first. */
export function convertTraccarMessage(
  { device, position }: TraccarMessage,
  now: string,
): GatewayEvent[] {
  const { serverTime, deviceTime, latitude, longitude, accuracy, attributes } = position;
  // Without a current fix, `fixTime` and the coordinates are zero or those of an earlier message.
  const fixTime = position.valid && !position.outdated ? position.fixTime : null;
  const sharedFields = {
    deviceId: device.uniqueId,
    // `serverTime` differs between messages and is the same in each retry of one.
    id: serverTime ?? deviceTime ?? fixTime ?? randomUUID(),
    at: deviceTime ?? fixTime ?? serverTime ?? now,
    position: fixTime ? { lat: latitude, lng: longitude, accuracyM: accuracy } : null,
  };
  const alarmNames = listAlarmNames(attributes.alarm);
  const distressNames = alarmNames.filter((name) => name !== 'geofenceExit');
  const events: object[] = [];
  if (distressNames.length > 0) events.push({ type: 'alarm', detail: distressNames.join(', ') });
  if (alarmNames.includes('geofenceExit')) events.push({ type: 'fence_exit' });
  events.push({ type: 'status', at: fixTime ?? sharedFields.at, battery: attributes.batteryLevel });
  return events.map((fields) => gatewayEvent.parse({ ...sharedFields, ...fields }));
}
