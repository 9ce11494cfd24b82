import { MAX_FILE_SIZE_BYTES } from '../../fileKinds';
import { parseJson } from '../json';

const TOO_COMPLEX = 'nested too deeply or holds too many values';

function nestArrays(depth: number) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

function fillMaximumSize(text: string) {
  return text.repeat(MAX_FILE_SIZE_BYTES / text.length);
}

afterEach(() => jest.restoreAllMocks());

test('32 levels of nesting are accepted', () => {
  expect(() => parseJson(nestArrays(32))).not.toThrow();
});

test.each([
  ['33 levels of nesting', nestArrays(33)],
  ['nesting that would overflow the stack', nestArrays(90_000)],
  ['unclosed nesting that would overflow the stack', '{"a":'.repeat(90_000)],
])('a file with %s is refused', (_description, text) => {
  expect(() => parseJson(text)).toThrow(TOO_COMPLEX);
});

test.each(['[', '{"a":', '0,', '\n', '\\n'])(
  '32 MB of %j is refused without being parsed',
  unit => {
    const parse = jest.spyOn(JSON, 'parse');

    expect(() => parseJson(fillMaximumSize(unit))).toThrow(TOO_COMPLEX);
    expect(parse).not.toHaveBeenCalled();
  },
);

test.each([
  ['plain', (index: number) => `"key${index}":0`],
  ['escaped', (index: number) => `"${index}\\"":0`],
])('600,000 %s key names are refused without being parsed', (_description, buildMember) => {
  const members = Array.from({ length: 600_000 }, (_, index) => buildMember(index));
  const parse = jest.spyOn(JSON, 'parse');

  expect(() => parseJson(`{${members.join()}}`)).toThrow(TOO_COMPLEX);
  expect(parse).not.toHaveBeenCalled();
});

test('a large file is accepted when only its notes look like key names', () => {
  const records = Array.from({ length: 100_000 }, (_, index) => ({ note: `{"${index}":0,"a":0,` }));

  expect(parseJson(JSON.stringify(records))).toHaveLength(records.length);
});

test('brackets inside text do not count as nesting', () => {
  const note = '[{'.repeat(140);

  expect(parseJson(JSON.stringify({ note }))).toEqual({ note });
});
