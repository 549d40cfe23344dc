import { hydrate } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { router } from 'expo-router';
import { queryClient } from '@/lib/api/cache';
import { createExampleOutput } from '../../support/app/memoryServer';
import { flushUpdates, pressButton, renderApp } from '../../support/app/renderApp';

function restoreRead(route, input, data) {
  const queryKey = [route.path, input];
  const state = {
    data,
    dataUpdateCount: 1,
    errorUpdateCount: 0,
    status: 'success',
    isInvalidated: true,
  };
  hydrate(queryClient, { queries: [{ queryKey, queryHash: JSON.stringify(queryKey), state }] });
}

test('a screen that cannot render a stored response recovers on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp('/sync');
  const task = createExampleOutput(taskRoutes.get);
  restoreRead(taskRoutes.get, { taskId: task.id }, { ...task, history: undefined });
  act(() => router.push(`/tasks/${task.id}`));
  await flushUpdates();
  expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();

  await pressButton('Try again');
  consoleError.mockRestore();
  expect(screen.getByText('History')).toBeOnTheScreen();
});
