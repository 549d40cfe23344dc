import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { authRoutes } from '@watchround/core/routes/auth';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import Constants from 'expo-constants';
import { request } from '@/lib/api/client';
import { saveConsent } from '@/lib/services/consent';
import { startCrashReports } from '@/lib/services/crashReports';
import { useSession } from '@/lib/stores/sessionStore';
import { createTokens, flushUpdates, renderApp } from '../../support/app/renderApp';

test('five concurrent 401 responses share one token refresh', async () => {
  const { server, member } = await renderApp('/sync', {
    outputs: [[inboxRoutes.unread, { duty: 1 }]],
  });
  server.rejectedToken = useSession.getState().tokens.accessToken;
  server.outputs.set(authRoutes.refresh, createTokens(member));
  const results = await act(() =>
    Promise.all(Array.from({ length: 5 }, () => request(inboxRoutes.unread, {}))),
  );
  expect(results).toEqual(Array(5).fill({ duty: 1 }));
  expect(server.listInputs(authRoutes.refresh)).toHaveLength(1);
});

test('the queue drains when NetInfo reports connected but not reachable', async () => {
  const { server } = await renderApp('/sync');
  server.isReachable = false;
  await act(() => saveConsent({ faceConsent: true, trackConsent: false }));
  await flushUpdates();
  expect(screen.getByText('Your consent')).toBeOnTheScreen();

  server.isReachable = true;
  const [onNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  act(() => onNetworkChange({ isConnected: true, isInternetReachable: false }));
  await flushUpdates();
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test('a failed refetch shows the cached data with a retry', async () => {
  const { server } = await renderApp('/inbox');
  server.isReachable = false;
  act(() => server.emitEvent({ type: 'changed', topics: ['inbox'] }));
  await flushUpdates();
  expect(screen.getByText(/Showing what was saved earlier/)).toBeOnTheScreen();

  server.isReachable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await flushUpdates();
  expect(screen.queryByText(/Showing what was saved earlier/)).toBeNull();
});

test('crash reporting is off without a key', () => {
  startCrashReports();
  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('crash reporting starts with the app version when a key is set', () => {
  Constants.expoConfig.extra = { bugsnag: { apiKey: 'key' } };
  startCrashReports();
  expect(Bugsnag.start).toHaveBeenCalledWith(
    expect.objectContaining({ apiKey: 'key', appVersion: '1.2.3' }),
  );
});
