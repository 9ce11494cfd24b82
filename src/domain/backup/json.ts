/** Parses untrusted JSON within fixed limits. */
import type { JSONVisitor } from 'jsonc-parser';
import { BackupError, formatExcerpt } from './BackupError';
import { visitJson } from './jsonLines';

// A backup has 3 levels and about 30 key names. The rest leaves room for unknown keys.
const MAX_NESTING_DEPTH = 32;
const MAX_KEY_NAME_COUNT = 100;

// These bound a parser's memory and time. An export of the maximum file size stays under both.
const MAX_OPENING_BRACKET_COUNT = 400_000;
/** Commas, line ends and escapes together. */
const MAX_TOKEN_COUNT = 2_500_000;

/** Below this, parsing is quick whatever the keys are, so their names are not counted. */
const LARGE_FILE_TOKEN_COUNT = 500_000;

const TOO_COMPLEX = {
  title: "This isn't a Beltline backup",
  message: 'It is nested too deeply or holds too many values. Pick a file made by Export backup.',
};

/** Stops counting just above `limit`. */
function countOccurrences(text: string, characters: string[], limit: number): number {
  let count = 0;
  for (const character of characters) {
    let index = text.indexOf(character);
    while (index !== -1 && count <= limit) {
      count += 1;
      index = text.indexOf(character, index + 1);
    }
  }
  return count;
}

/** A parser allocates memory for each new key name, but shares the names that repeat. */
function exceedsMaxKeyNames(text: string): boolean {
  const keyPattern = /[{,]\s*"([^"\\]*(?:\\.[^"\\]*){0,300})"\s*:/g;
  const names = new Set<string | undefined>();
  let match = keyPattern.exec(text);
  while (match !== null && names.size <= MAX_KEY_NAME_COUNT) {
    names.add(match[1]);
    match = keyPattern.exec(text);
  }
  return names.size > MAX_KEY_NAME_COUNT;
}

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

/** Descends level by level, and stops when too few of the text's brackets remain to exceed it. */
function exceedsMaxDepth(root: unknown, openingBracketCount: number): boolean {
  let containers = [root].filter(isContainer);
  let remainingCount = openingBracketCount;
  for (let depth = 1; depth <= MAX_NESTING_DEPTH; depth++) {
    remainingCount -= containers.length;
    if (depth + remainingCount <= MAX_NESTING_DEPTH) {
      return false;
    }
    containers = containers.flatMap(container => Object.values(container)).filter(isContainer);
  }
  return containers.length > 0;
}

/** Throws at the first syntax error or excess level, which also ends the visitor's recursion. */
function throwSyntaxError(text: string): never {
  const checkDepth: JSONVisitor['onObjectBegin'] = (_offset, _length, _line, _column, getPath) => {
    if (getPath().length >= MAX_NESTING_DEPTH) {
      throw new BackupError(TOO_COMPLEX);
    }
  };
  const title = 'This backup is damaged';
  const remedy = 'The file may be cut short or edited. Pick another copy.';
  let lastKey: string | undefined;

  visitJson(text, {
    onObjectBegin: checkDepth,
    onArrayBegin: checkDepth,
    onObjectProperty: key => {
      lastKey = key;
    },
    onError: (_code, _offset, _length, lineIndex) => {
      const field = lastKey === undefined ? '' : `, near ${formatExcerpt(lastKey)}`;
      const message = `Line ${lineIndex + 1}${field}: expected valid JSON. ${remedy}`;
      throw new BackupError({ title, message });
    },
  });
  throw new BackupError({ title, message: `It isn't valid JSON. ${remedy}` });
}

/** Throws `BackupError` when `text` is not JSON or exceeds a limit. */
export function parseJson(text: string): unknown {
  const openingBracketCount = countOccurrences(text, ['[', '{'], MAX_OPENING_BRACKET_COUNT);
  const tokenCount = countOccurrences(text, [',', '\n', '\\'], MAX_TOKEN_COUNT);
  const isTooComplex =
    openingBracketCount > MAX_OPENING_BRACKET_COUNT ||
    tokenCount > MAX_TOKEN_COUNT ||
    (tokenCount > LARGE_FILE_TOKEN_COUNT && exceedsMaxKeyNames(text));
  if (isTooComplex) {
    throw new BackupError(TOO_COMPLEX);
  }
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throwSyntaxError(text);
  }
  if (exceedsMaxDepth(value, openingBracketCount)) {
    throw new BackupError(TOO_COMPLEX);
  }
  return value;
}
