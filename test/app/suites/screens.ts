import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { getSectionRoles } from '@/constants/sections';
import { renderApp } from '../../support/app/renderApp';
import { listScreenPaths } from '../../support/screenPaths';

const cases = listScreenPaths().flatMap((pattern) => {
  const allowedRoles = getSectionRoles(pattern.split('/')[1]);
  const testedRoles = ['guard', 'admin'].filter((role) => allowedRoles.includes(role));
  return (testedRoles.length > 0 ? testedRoles : [allowedRoles[0]]).map((role) => [pattern, role]);
});

afterEach(() => jest.mocked(console.error).mockRestore?.());

test.each(cases)('%s renders for %s', async (pattern, role) => {
  const consoleError = jest.spyOn(console, 'error');
  const { server } = await renderApp(pattern.replace(/\[\w+\]/g, randomUUID()), { role });
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(screen.queryByText('This could not be loaded')).toBeNull();
  expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  expect(server.schemaErrors).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

test.each([
  ['gate', 0],
  ['supervisor', 1],
])(
  'Gate shows a %s %i back buttons, depending on whether it is their tab',
  async (role, expectedCount) => {
    await renderApp('/gate', { role });
    expect(screen.queryAllByRole('button', { name: 'Back' })).toHaveLength(expectedCount);
  },
);

test('sign-in offers to change the server address', async () => {
  await renderApp('/', { role: null });
  expect(screen.getByRole('button', { name: 'Change server' })).toBeOnTheScreen();
});
