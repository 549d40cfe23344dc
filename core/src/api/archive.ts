export const archiveApi = {};

export type ArchiveTopic = never;
