import path from 'node:path';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_BYTES = 4.5 * BYTES_PER_MB;
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts', 'test'];

export interface ReleaseBundle {
  bytecodeBytes: number;
  /** The path of each bundled module, relative to the project root. */
  modulePaths: string[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;
}

function isDevelopmentModule(modulePath: string): boolean {
  const [topDirectory = '', ...otherSegments] = modulePath.split(path.sep);
  return (
    DEVELOPMENT_DIRECTORIES.includes(topDirectory) ||
    (topDirectory === 'src' && otherSegments.includes('__tests__'))
  );
}

/** Returns one message for each reason that `bundle` must not be released. */
export function listViolations({ bytecodeBytes, modulePaths }: ReleaseBundle): string[] {
  const violations = modulePaths
    .filter(isDevelopmentModule)
    .map(modulePath => `The bundle holds the development module ${modulePath}.`);
  // Paths with another base would pass the check above without being checked.
  if (!modulePaths.includes('index.js')) {
    violations.push('The source map does not list index.js at the project root.');
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`The bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  return violations;
}
