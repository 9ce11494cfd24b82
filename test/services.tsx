import { TextInput } from 'react-native';
import { FakeHealthSource } from '../dev/services/FakeHealthSource';
import { systemClock } from '../src/services/Clock';
import type { DateFieldProps } from '../src/services/DateField';
import { Preferences } from '../src/services/Preferences';
import { FakeFileTransfer } from './FakeFileTransfer';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      items.set(key, value);
    },
    removeItem: async (key: string) => {
      items.delete(key);
    },
  };
}

/** Set its value with `enterText('Date', '2026-04-20')`. */
function TextDateField({ label, value, onChange }: DateFieldProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export function createTestServices(repo) {
  return {
    openRepo: async () => repo,
    // Jest's fake timers set the time that this clock reads.
    clock: systemClock,
    files: new FakeFileTransfer(),
    haptics: { playLightImpact: jest.fn() },
    health: new FakeHealthSource(),
    preferences: new Preferences(createMemoryStorage()),
    DateField: TextDateField,
  };
}
