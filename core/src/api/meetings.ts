export const meetingsApi = {};

export type MeetingsTopic = never;
