import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { memberRoutes } from '@watchround/core/routes/members';
import { createUploadTask } from 'expo-file-system/legacy';
import { renderRouter } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { CameraCodeReader } from '@/components/device/CameraCodeReader';
import { client } from '@/lib/api/client';
import { createApp } from '@/lib/createApp';
import { saveSession } from '@/lib/stores/sessionStore';
import { localPush } from '../../../dev/phone/localPush';
import { createExampleOutput, MemoryServer } from './memoryServer';

const fixListeners = new Set();
const permission = { check: async () => 'granted', request: async () => 'granted' };

jest.useFakeTimers();
createApp(undefined, {
  serverUrl: 'https://watchround.invalid',
  CodeReader: CameraCodeReader,
  push: { ...localPush, register: jest.fn(async () => 'on') },
  tileContexts: [],
  position: {
    permission,
    watch(listener) {
      fixListeners.add(listener);
      return () => fixListeners.delete(listener);
    },
    background: { permission, onFixes() {}, start: async () => {}, stop: jest.fn(async () => {}) },
  },
});

export const emitFix = (location) =>
  act(() =>
    fixListeners.forEach((listener) =>
      listener({ ...location, accuracyM: 5, mocked: false, takenAt: Date.now() }),
    ),
  );

/** Advances the fake timers, and flushes the promises and renders that follow. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Each render can start a request, whose response causes the next render. */
export async function flushUpdates() {
  for (let round = 0; round < 6; round++) await advanceTime(1);
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

export function createTokens(member, sessionId = 'session') {
  const claims = {
    sub: 'account',
    sessionId,
    member,
    exp: Date.now() / 1000 + 86_400,
    jti: randomUUID(),
  };
  return {
    accessToken: `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`,
    refreshToken: 'refresh',
  };
}

/** Renders the whole app at `path`: signed in with `role`, or signed out if `role` is null. */
export async function renderApp(path, { role = 'guard', outputs = [] } = {}) {
  const example = createExampleOutput(memberRoutes.me);
  const profile = {
    ...example,
    role,
    company: { ...example.company, timeZone: 'Europe/Helsinki' },
  };
  const member = { id: profile.id, companyId: profile.company.id };
  const server = new MemoryServer();
  server.outputs = new Map([[memberRoutes.me, profile], ...outputs]);
  client.defaults.adapter = (config) => server.handleRequest(config);
  globalThis.WebSocket = jest.fn(() => server.openSocket());
  createUploadTask.mockImplementation((url, _uri, { headers }) => ({
    uploadAsync: () => server.handleUpload(url, headers),
  }));

  if (role) await saveSession({ tokens: createTokens(member) });
  await jest.advanceTimersByTimeAsync(1);
  renderRouter('mobile/app', { initialUrl: path });
  await flushUpdates();
  return { server, member };
}

/** Unmounts the screens and mounts them again at `path`, in the same session. */
export async function remountApp(path) {
  await cleanupAsync();
  renderRouter('mobile/app', { initialUrl: path });
  await flushUpdates();
}

afterEach(async () => {
  await cleanupAsync();
  await saveSession({ tokens: null });
  await jest.advanceTimersByTimeAsync(2000);
  await AsyncStorage.clear();
});
