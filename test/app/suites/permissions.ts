import { expoPermission } from '@/lib/services/permissions';

function createDeniedPermission(canAskAgain) {
  const getResponse = async () => ({ status: 'denied', canAskAgain });
  return expoPermission(getResponse, getResponse);
}

test('an expired one-time permission can be requested again', async () => {
  expect(await createDeniedPermission(true).check()).toBe('undetermined');
});

test('a permission stays denied after the user refuses the request', async () => {
  const permission = createDeniedPermission(true);
  await permission.request();
  expect(await permission.check()).toBe('denied');
});

test('a permission that the system will not request again is denied', async () => {
  expect(await createDeniedPermission(false).check()).toBe('denied');
});
