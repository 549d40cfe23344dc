import { transformFileSync } from '@babel/core';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';
import { expect, test, vi } from 'vitest';

/** Compiles marked as the phone bundles do, which rewrites its regular expressions. */
function loadMarkedForHermes() {
  const requireModule = createRequire(import.meta.url);
  const { code } = transformFileSync(requireModule.resolve('marked'), {
    configFile: './mobile/babel.config.js',
    caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' },
  });
  const exports = {};
  compileFunction(code, ['exports', 'require'])(exports, requireModule);
  return exports;
}

vi.doMock('marked', loadMarkedForHermes);
const { parseMarkdown } = await import('../../mobile/lib/utils/markdown');

const listEmphases = (source) =>
  parseMarkdown(source)[0]
    .tokens.filter(({ type }) => type === 'strong' || type === 'em')
    .map(({ raw }) => raw);

test.each([
  ['after inline code', 'Dial `112` **first** and _wait_', ['**first**', '_wait_']],
  ['around an asterisk in code', '*Dial `1*2` first*', ['*Dial `1*2` first*']],
  ['around an escaped asterisk', '*Dial 1\\*2*', ['*Dial 1\\*2*']],
  ['around another emphasis', '*Call **now** please*', ['*Call **now** please*']],
  ['that ends in an emoji', '**Well done 👍** everyone', ['**Well done 👍**']],
  ['that ends in Chinese punctuation', '**注意：**请带证件', ['**注意：**']],
  ['that starts with Chinese punctuation', '依据**《条例》**执行', ['**《条例》**']],
])('emphasis %s is recognized', (_, source, expected) => {
  expect(listEmphases(source)).toEqual(expected);
});

test.each(['2 * 3 * 4', 'gate_log_file', '`*code*`'])('"%s" has no emphasis', (source) => {
  expect(listEmphases(source)).toEqual([]);
});
