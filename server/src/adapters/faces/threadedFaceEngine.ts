import { Piscina } from 'piscina';
import type { FaceEngine } from '../../ports/faceEngine';

/** Runs `worker.ts` on one thread, started at first use and again if it crashes. */
export function threadedFaceEngine(worker: URL, modelPath?: string) {
  const pool = new Piscina({
    filename: worker.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    workerData: { modelPath },
  });
  const engine: FaceEngine = { read: (photo) => pool.run(photo) };
  return { ...engine, close: () => pool.destroy() };
}
