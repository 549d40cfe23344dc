import { api } from '@watchround/core/api';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

function readSources(...directories) {
  return directories
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => /\.(tsx?|md|yml)$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

const registrySource = readSources('core/src/api');
// knip fails on files and exports that no screen imports, so a reference here is reachable.
const appSource = readSources('mobile/components', 'mobile/lib', 'mobile/transports');
const documentation = readSources('docs', 'server/config');

const writeRoutes = Object.entries(api)
  .flatMap(([tableKey, table]) => {
    const [, tableName] = registrySource.match(new RegExp(`\\b${tableKey}: (\\w+)`));
    return Object.entries(table).map(([key, route]) => ({ ...route, name: `${tableName}.${key}` }));
  })
  .filter(({ method }) => method !== 'GET');

// The app reaches a multipart route through the function that builds its URL.
const urlBuilders = {
  'mediaRoutes.upload': 'uploadPath',
  'staffRoutes.importFile': 'getImportPath',
};

/** A use of only the route's schema or type is not a call. */
const isCalledByApp = ({ name }) =>
  new RegExp(`\\b${urlBuilders[name] ?? name}\\b(?![.>])`).test(appSource);

const isDocumentedForDevices = (route) =>
  ['device', 'public'].includes(route.audience) &&
  new RegExp(route.path.replace(/:\w+/g, '[^/]+')).test(documentation);

test('every route that changes something is called by the app or documented for a device', () => {
  const unreachableRoutes = writeRoutes.filter(
    (route) => !isCalledByApp(route) && !isDocumentedForDevices(route),
  );
  expect(writeRoutes.length).toBeGreaterThan(100);
  expect(unreachableRoutes.map(({ name }) => name)).toEqual([]);
});
