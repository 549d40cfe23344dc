export const gateApi = {};

export type GateTopic = never;
