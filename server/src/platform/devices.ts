import { inCompany, type Context } from './context';
import type { Call } from './handlers';
import { unauthorised } from './refusal';
import type { Runtime } from './runtime';

export interface DeviceClaims {
  kind: string;
  companyId: string;
  id: string;
}

/** A class of device, such as a gate unit. Its credentials open no other class's routes. */
export interface DeviceKind<Device> {
  /** Stored in credentials, so a released name must not change. It contains no dot. */
  name: string;
  /** Resolves to undefined for a revoked device. */
  findDevice(ctx: Context, deviceId: string): Promise<Device | undefined>;
}

/** Returns the bearer token for routes whose audience is `device`. */
export const createDeviceCredential = (
  ctx: Context,
  kind: DeviceKind<unknown>,
  deviceId: string,
): string => ctx.runtime.secrets.seal('device', [kind.name, ctx.company.id, deviceId]);

export function verifyDeviceCredential(runtime: Runtime, credential: string): DeviceClaims {
  const [kind, companyId, id] = runtime.secrets.unseal('device', credential) ?? [];
  if (!kind || !companyId || !id) throw unauthorised();
  return { kind, companyId, id };
}

/** Runs `work` in a transaction of the calling device's company, or refuses with 401. */
export async function transactAsDevice<Device, Result>(
  { runtime, device: claims }: Call,
  kind: DeviceKind<Device>,
  work: (ctx: Context, device: Device) => Promise<Result>,
): Promise<Result> {
  if (claims?.kind !== kind.name) throw unauthorised();
  return inCompany(runtime, claims.companyId, async (ctx) => {
    const device = await kind.findDevice(ctx, claims.id);
    if (!device) throw unauthorised();
    return work(ctx, device);
  });
}
