import { act, fireEvent, screen } from '@testing-library/react-native';
import { callRoutes, RING_TIMEOUT_MS } from '@watchround/core/routes/calls';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { memberRoutes } from '@watchround/core/routes/members';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { signOut } from '@/lib/services/lifecycle';
import { setActiveCall, useActiveCall } from '@/lib/stores/callStore';
import { createExampleOutput } from '../../support/app/memoryServer';
import { advanceTime, flushUpdates, renderApp } from '../../support/app/renderApp';

async function startCall(kind) {
  await renderApp('/sync');
  act(() => setActiveCall({ id: randomUUID(), kind, peerName: 'Sam', isOutgoing: true }));
  await flushUpdates();
}

test('a video call starts on the speaker', async () => {
  await startCall('video');
  expect(InCallManager.start).toHaveBeenLastCalledWith({ media: 'video' });
  expect(screen.getByRole('button', { name: 'Speaker off' })).toBeOnTheScreen();
});

test('a voice call can switch to the speaker', async () => {
  await startCall('voice');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Speaker on' })));
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(true);
});

test('signing out ends the call', async () => {
  await startCall('voice');
  await act(signOut);
  await flushUpdates();
  expect(useActiveCall.getState()).toBeNull();
});

test('ringing stops after the timeout without an event from the server', async () => {
  // `renderApp` resets the fake clock, which earlier tests have advanced, to the real time.
  jest.setSystemTime(jest.getRealSystemTime());
  const call = {
    id: randomUUID(),
    kind: 'voice',
    callerName: 'Sam',
    createdAt: new Date().toISOString(),
  };
  await renderApp('/', { outputs: [[callRoutes.getIncoming, { call }]] });
  expect(screen.getByRole('button', { name: 'Answer' })).toBeOnTheScreen();
  await advanceTime(RING_TIMEOUT_MS);
  expect(screen.queryAllByRole('button', { name: 'Answer' })).toHaveLength(0);
});

test("Phone opens the dialler with the guard's number", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const [guard] = createExampleOutput(dispatchRoutes.guards);
  await renderApp('/dispatch', {
    role: 'supervisor',
    outputs: [
      [dispatchRoutes.guards, [{ ...guard, name: 'Gia Guard' }]],
      [memberRoutes.get, { ...createExampleOutput(memberRoutes.get), phone: '+358401234567' }],
    ],
  });
  fireEvent.press(screen.getAllByText('Gia Guard').at(-1));
  await flushUpdates();
  fireEvent.press(screen.getByRole('button', { name: 'Phone' }));
  await flushUpdates();
  expect(openUrl).toHaveBeenCalledWith('tel:+358401234567');
});
