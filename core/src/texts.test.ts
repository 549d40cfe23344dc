import { expect, test } from 'vitest';
import { texts } from './texts';
import { translator } from './translate';

const listParameters = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

test.for(Object.entries(texts))('both languages of "%s" use the same parameters', ([, table]) => {
  for (const [key, [english, chinese]] of Object.entries(table))
    expect(listParameters(chinese), key).toEqual(listParameters(english));
});

test('a parameter value is never interpreted as a template', () => {
  const name = '$t(common.yes) {{name}} <b>';
  expect(translator('en')('people.hasLeft', { name })).toBe(`${name} has left the company`);
});
