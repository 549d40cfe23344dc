// Runs the real face worker from its TypeScript source.
import { tsImport } from 'tsx/esm/api';

export default (await tsImport('../../server/src/adapters/faces/worker.ts', import.meta.url))
  .default;
