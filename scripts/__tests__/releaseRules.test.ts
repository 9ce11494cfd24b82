import path from 'node:path';
import { listViolations } from '../releaseRules';

function checkBundle({ bytecodeBytes = 4_000_000, extraModule = 'App.tsx' }) {
  return listViolations({ bytecodeBytes, modulePaths: ['index.js', path.normalize(extraModule)] });
}

test.each(['src/db/SqlRepo.ts', 'node_modules/react-native/src/dev/index.js'])(
  'a bundle may hold %s',
  extraModule => {
    expect(checkBundle({ extraModule })).toEqual([]);
  },
);

test.each(['dev/SqlJsDriver.ts', 'test/builders.ts', 'src/db/__tests__/fixtures.ts'])(
  'a bundle that holds %s is refused by name',
  extraModule => {
    expect(checkBundle({ extraModule })).toEqual([
      expect.stringContaining(path.basename(extraModule)),
    ]);
  },
);

test('bytecode of exactly 4.5 MB is accepted', () => {
  expect(checkBundle({ bytecodeBytes: 4_500_000 })).toEqual([]);
});

test('bytecode over 4.5 MB is refused', () => {
  expect(checkBundle({ bytecodeBytes: 4_500_001 })).toEqual([expect.stringContaining('4500001')]);
});

test('module paths that are not relative to the project root are refused', () => {
  expect(listViolations({ bytecodeBytes: 1, modulePaths: ['../app/index.js'] })).toHaveLength(1);
});
