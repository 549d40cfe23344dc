import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Input, Output, Route } from '@watchround/core/route';
import { gateUnitRoutes } from '@watchround/core/routes/gateUnits';
import { useEffect } from 'react';
import { create } from 'zustand';
import { request, requestAsDevice } from '@/lib/api/client';
import { RequestFailure } from '@/lib/api/failure';
import { translate } from '@/lib/utils/text';

const STORAGE_KEY = 'gateUnit/v1/pairing';

export type Pairing = Output<typeof gateUnitRoutes.pair>;

const usePairingStore = create<{ pairing?: Pairing | null }>(() => ({}));

async function loadPairing(): Promise<void> {
  usePairingStore.setState({
    pairing: JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null'),
  });
}

async function savePairing(pairing: Pairing | null): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pairing));
  usePairingStore.setState({ pairing });
}

/** Undefined while loading, and null if this device is no gate unit. */
export function usePairing(): Pairing | null | undefined {
  useEffect(() => void loadPairing(), []);
  return usePairingStore((state) => state.pairing);
}

export const pairGateUnit = async (input: { code: string }): Promise<void> =>
  savePairing(await request(gateUnitRoutes.pair, input));

/** Deletes the pairing if the server has revoked its credential. */
export async function requestAsGateUnit<R extends Route>(
  { credential }: Pairing,
  route: R,
  input: Input<R>,
): Promise<Output<R>> {
  try {
    return await requestAsDevice(credential, route, input);
  } catch (error) {
    if (!(error instanceof RequestFailure) || error.status !== 401) throw error;
    await savePairing(null);
    throw new RequestFailure(translate('gateUnits.revoked'), error.status);
  }
}
