/**
 * Parses untrusted JSON within fixed limits, and finds line numbers in it. jsonc-parser is about 40
 * times slower than `JSON.parse` on Hermes, so it runs only to locate an error.
 */
import { visit, type JSONPath, type JSONVisitor } from 'jsonc-parser/lib/esm/main.js';
import { BackupError, formatExcerpt } from './BackupError';

/** A backup has 3 levels. The rest leaves room for unknown keys. */
const MAX_NESTING_DEPTH = 32;

// These bound a parser's memory and time. An export of the maximum file size stays under both.
const MAX_OPENING_BRACKET_COUNT = 400_000;
/** Commas, line ends and escapes together. */
const MAX_TOKEN_COUNT = 2_500_000;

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

function visitJson(text: string, visitor: JSONVisitor): void {
  // The scanner copies a run of blanks one character at a time, which takes memory for each.
  visit(text.replace(/([ \t])[ \t]+/g, '$1'), visitor, { disallowComments: true });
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
  if (openingBracketCount > MAX_OPENING_BRACKET_COUNT || tokenCount > MAX_TOKEN_COUNT) {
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

/**
 * Returns the 1-based line of the value at `path`, or of its closest ancestor when it is missing.
 * `parseJson` must have accepted `text`.
 */
export function findLineNumber(text: string, path: JSONPath): number {
  let lineNumber = 1;
  // Returning false skips the callbacks for the value's children.
  const visitValue = (lineIndex: number, valuePath: JSONPath): boolean => {
    const isOnPath = valuePath.every((segment, index) => segment === path[index]);
    if (isOnPath) {
      lineNumber = lineIndex + 1;
    }
    return isOnPath;
  };
  visitJson(text, {
    onObjectBegin: (_offset, _length, line, _column, getPath) => visitValue(line, getPath()),
    onArrayBegin: (_offset, _length, line, _column, getPath) => visitValue(line, getPath()),
    onLiteralValue: (_value, _offset, _length, line, _column, getPath) =>
      visitValue(line, getPath()),
    // The library resumes the callbacks after a skipped value only when these two are set.
    onObjectEnd: () => {},
    onArrayEnd: () => {},
  });
  return lineNumber;
}
