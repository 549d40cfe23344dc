export const contractsApi = {};

export type ContractsTopic = never;
