export const publishingApi = {};

export type PublishingTopic = never;
