import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { alarmRoutes } from '@watchround/core/routes/alarms';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { AppState } from 'react-native';
import { queryClient } from '@/lib/api/cache';
import { services } from '@/lib/appServices';
import { createExampleOutput } from '../../support/app/memoryServer';
import { flushUpdates, pressButton, renderApp } from '../../support/app/renderApp';

test('an alarm event rings while no request succeeds', async () => {
  const { server } = await renderApp('/sync', {
    role: 'supervisor',
    outputs: [[alarmRoutes.listRinging, []]],
  });
  const [alarm] = createExampleOutput(alarmRoutes.listRinging);
  server.isReachable = false;
  act(() => server.emitEvent({ type: 'alarm', alarm }));
  act(() => server.emitEvent({ type: 'changed', topics: ['alarms'] }));
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Acknowledge alarm' })).toBeOnTheScreen();
});

test('a response from before an alarm event does not silence it', async () => {
  const { server } = await renderApp('/sync', {
    role: 'supervisor',
    outputs: [[alarmRoutes.listRinging, []]],
  });
  const [alarm] = createExampleOutput(alarmRoutes.listRinging);
  act(() => server.emitEvent({ type: 'changed', topics: ['alarms'] }));
  act(() => server.emitEvent({ type: 'alarm', alarm }));
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Acknowledge alarm' })).toBeOnTheScreen();
});

test('an alarm whose refetch failed rings after the next heartbeat', async () => {
  const { server } = await renderApp('/sync', {
    role: 'supervisor',
    outputs: [[alarmRoutes.listRinging, []]],
  });
  const [alarm] = createExampleOutput(alarmRoutes.listRinging);
  server.outputs.set(alarmRoutes.listRinging, [alarm]);
  server.isReachable = false;
  act(() => server.emitEvent({ type: 'changed', topics: ['alarms'] }));
  await flushUpdates();
  expect(screen.queryByRole('button', { name: 'Acknowledge alarm' })).toBeNull();

  server.isReachable = true;
  act(() => server.emitEvent({ type: 'heartbeat' }));
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Acknowledge alarm' })).toBeOnTheScreen();
});

test('an alarm can be acknowledged on a screen that failed to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp('/inbox', { role: 'supervisor' });
  const malformedPages = { pages: [{ items: [null], next: null }], pageParams: [''] };
  act(() => void queryClient.setQueryData([inboxRoutes.list.path, {}, 'pages'], malformedPages));
  await flushUpdates();
  consoleError.mockRestore();
  expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Acknowledge alarm' })).toBeOnTheScreen();
});

test('the feed reconnects at once after a switch from Wi-Fi to mobile data', async () => {
  await renderApp('/sync');
  const [onNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  act(() => onNetworkChange({ isConnected: true, type: 'wifi' }));
  expect(WebSocket).toHaveBeenCalledTimes(1);
  act(() => onNetworkChange({ isConnected: true, type: 'cellular' }));
  expect(WebSocket).toHaveBeenCalledTimes(2);
});

test('push registers although the feed was ready before the screens', async () => {
  await renderApp('/sync');
  expect(services.push.register.mock.calls).toEqual([[{ mayPrompt: true }]]);
});

test('blocked push registers again, without a prompt, after a return from Settings', async () => {
  services.push.register.mockResolvedValueOnce('blocked');
  await renderApp('/sync');
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
  expect(services.push.register).toHaveBeenLastCalledWith({ mayPrompt: false });
});

test('an unanswered call to an emergency is repeated above an open dialog', async () => {
  await renderApp('/my-details');
  await pressButton('Update my details');
  expect(screen.getAllByText(/You are called/, { includeHiddenElements: true })).toHaveLength(2);
});
