export const emergencyApi = {};

export type EmergencyTopic = never;
