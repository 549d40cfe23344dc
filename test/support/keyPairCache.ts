import { vi } from 'vitest';

const generateKey = crypto.subtle.generateKey.bind(crypto.subtle);
const keyPairs = [];

/** For `beforeEach`. The nth RSA key pair is generated once per worker; those of one test all differ. */
export function reuseKeyPairs() {
  let index = 0;
  const spy = vi
    .spyOn(crypto.subtle, 'generateKey')
    .mockImplementation((...parameters) => (keyPairs[index++] ??= generateKey(...parameters)));
  return () => spy.mockRestore();
}
