import { allRoutes } from '@watchround/core/api';
import { pathFields, toRequest } from '@watchround/core/route';
import { memberRoutes } from '@watchround/core/routes/members';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { loadSampleCompany } from '../../dev/sample/company';
import { createExample } from '../../dev/server/examples';
import { loadRecordIds } from '../../dev/server/recordIds';
import { createStubFaceEngine } from '../support/faceStub';
import { START_TIME } from '../support/serverTest';
import { createTestServer } from '../support/testServer';

const server = await createTestServer({
  startTime: START_TIME,
  overrides: { faceEngine: createStubFaceEngine() },
});
afterAll(() => server.stop());

const sample = await loadSampleCompany(server);
const listIds = await loadRecordIds(server.options.databaseUrl, sample.admin.companyId);
const membersByRole = {
  admin: sample.admin,
  supervisor: sample.supervisor,
  editor: sample.editor,
  gate: sample.gate,
  guard: sample.guards[0],
};
const getId = (name) =>
  name === 'memberId' ? sample.guards[4].id : (listIds(name)[0] ?? randomUUID());

const NESTED_ARRAY = JSON.parse('['.repeat(1000) + ']'.repeat(1000));
const invalidValues = {
  string: ['a\0b', 'x'.repeat(300_000), 7, NESTED_ARRAY],
  uuid: ['a\0b', '123'],
  date: ['2027-02-30', '0000-01-01'],
  'date-time': ['2027-02-30T08:00:00Z', '0000-01-01T00:00:00Z', 'yesterday'],
  number: ['many', 1e300, -1e300],
  integer: ['many', 1.5, 2 ** 53 - 1, 1 - 2 ** 53],
  boolean: ['maybe'],
  array: ['list', Array(20_000).fill(null)],
  object: ['object', NESTED_ARRAY],
};

/** Lists each field of `schema`, nested ones included, with each value that is invalid for it. */
function listMutations(schema, example, path = []) {
  const node = schema.anyOf?.[0] ?? schema.oneOf?.[0] ?? schema;
  const values =
    path.length > 0
      ? (invalidValues[node.format] ?? invalidValues[[node.type].flat()[0]] ?? [])
      : [];
  const children = example
    ? Object.entries(node.properties ?? (node.items ? [node.items] : {}))
    : [];
  return [
    ...values.map((value) => ({ path, value })),
    ...children.flatMap(([key, child]) => listMutations(child, example[key], [...path, key])),
  ];
}

function replaceValue(input, [key, ...rest], value) {
  return Object.assign(structuredClone(input), {
    [key]: rest.length > 0 ? replaceValue(input[key], rest, value) : value,
  });
}

describe.for(allRoutes.filter((route) => route.audience !== 'device'))('$method $path', (route) => {
  const caller =
    Object.entries(membersByRole).find(([role]) => route.audience.includes(role))?.[1] ??
    sample.admin;
  const input = createExample(route.input, { io: 'input', now: START_TIME, getId });
  const isInUrl = ([name]) => route.method === 'GET' || pathFields(route).includes(name);
  // A URL carries only strings of limited length.
  const mutations = listMutations(
    z.toJSONSchema(route.input, { io: 'input', unrepresentable: 'any' }),
    input,
  ).filter(
    ({ path, value }) => !isInUrl(path) || (typeof value === 'string' && value.length < 100),
  );

  if (mutations.length > 0) {
    test('rejects each invalid value and names its field', async () => {
      const failures = [];
      for (const { path, value } of mutations) {
        const response = await caller.send(route, replaceValue(input, path, value));
        const isNamed =
          response.statusCode === 400 &&
          Object.keys(response.json().fields ?? {}).some(
            (field) => field.split('.')[0] === path[0],
          );
        if (!isNamed)
          failures.push(
            `${path.join('.')} = ${JSON.stringify(value).slice(0, 24)} gave ${response.statusCode}`,
          );
      }
      expect(failures).toEqual([]);
    });
  }

  test('answers a well-formed but arbitrary request without a server error', async () => {
    expect((await caller.send(route, input)).statusCode).toBeLessThan(500);
  });
});

test.for([
  ['malformed JSON', '{"name":', 400],
  ['a prototype key', '{"__proto__":{"role":"admin"}}', 400],
  ['a body over 1 MB', JSON.stringify({ name: 'x'.repeat(2 ** 21) }), 413],
])('%s is rejected', async ([, body, status]) => {
  const response = await sample.admin.inject({
    ...toRequest(memberRoutes.updateMe, {}),
    body,
    headers: { 'content-type': 'application/json' },
  });
  expect(response.statusCode).toBe(status);
});

test('a small file that expands to 100 megapixels is rejected', async () => {
  const image = await sharp({
    create: { width: 10_000, height: 10_000, channels: 3, background: 'black' },
  })
    .png()
    .toBuffer();
  expect((await sample.admin.sendFile(image)).json()).toMatchObject({
    code: 'media.tooManyPixels',
    fields: { file: expect.any(String) },
  });
});
