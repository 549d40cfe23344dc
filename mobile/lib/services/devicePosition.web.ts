import type { PositionSource } from '@/lib/appServices';
import { browserPermission } from '@/lib/utils/browserPermission';

const RENEW_MS = 8000;

const provokeQuestion = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      resolve,
      (error) => (error.code === error.PERMISSION_DENIED ? reject(error) : resolve(null)),
      { maximumAge: Infinity, timeout: 1000 },
    ),
  );

export const devicePosition: PositionSource = {
  permission: browserPermission('geolocation', provokeQuestion),

  watch(onFix) {
    const report = ({ coords }: GeolocationPosition) =>
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        mocked: false,
        takenAt: Date.now(),
      });
    const start = () =>
      navigator.geolocation.watchPosition(report, null, { enableHighAccuracy: true });
    let watchId = start();
    // A browser reports only movement. Starting again gets a fix from someone standing still.
    const renewal = setInterval(() => {
      navigator.geolocation.clearWatch(watchId);
      watchId = start();
    }, RENEW_MS);
    return () => {
      clearInterval(renewal);
      navigator.geolocation.clearWatch(watchId);
    };
  },
};
