import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function findRestrictions(code, filePath) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.filter(({ ruleId }) => ruleId?.startsWith('no-restricted-'));
}

test.each([
  '[].toSorted()',
  'Object.groupBy([], String)',
  'Map.groupBy([], String)',
  'Array.fromAsync([])',
  "Intl.supportedValuesOf('timeZone')",
  'new Intl.Segmenter()',
  'new Intl.DateTimeFormat().formatRange(0, 1)',
  "'a'.localeCompare('b')",
  "new TextDecoder('windows-1252')",
  'crypto.getRandomValues(new Uint8Array(1))',
  "Buffer.from('')",
  '/a/v',
  "Number.isNaN(Date.parse('2026-13-01'))",
  "import { v4 } from 'uuid'",
  "import timezone from 'dayjs/plugin/timezone.js'",
])('the linter rejects %s in code that runs on Hermes', async (code) => {
  for (const filePath of ['app/src/ui/example.ts', 'packages/domain/src/example.ts'])
    expect(await findRestrictions(code, filePath)).toHaveLength(1);
});

test.each(['new TextDecoder()', "new TextDecoder('utf-8')", "new Intl.Collator('en')"])(
  'the linter allows %s',
  async (code) => {
    expect(await findRestrictions(code, 'app/src/ui/example.ts')).toEqual([]);
  },
);
