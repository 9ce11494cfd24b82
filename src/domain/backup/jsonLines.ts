/**
 * Finds line numbers in JSON. jsonc-parser is about 40 times slower than `JSON.parse` on Hermes, so
 * it runs only to locate an error, and on a shortened text.
 */
import { visit, type JSONPath, type JSONVisitor } from 'jsonc-parser/lib/esm/main.js';

const ONE_LINE_OBJECT_PATTERN = /^[ \t]*(\{.{0,4000}\})(?=,?$)/gm;

function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** Replaces each one-line record with `{}`, up to the first invalid one. No line moves. */
function collapseRecords(text: string): string {
  let isValid = true;
  return text.replace(ONE_LINE_OBJECT_PATTERN, (line, record: string) => {
    isValid &&= isValidJson(record);
    return isValid ? '{}' : line;
  });
}

/** Reports the structure of `text`, less the fields of its one-line records. */
export function visitJson(text: string, visitor: JSONVisitor): void {
  // The scanner copies a run of blanks one character at a time, which takes memory for each.
  const shortText = collapseRecords(text).replace(/([ \t])[ \t]+/g, '$1');
  visit(shortText, visitor, { disallowComments: true });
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
