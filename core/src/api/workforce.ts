export const workforceApi = {};

export type WorkforceTopic = never;
