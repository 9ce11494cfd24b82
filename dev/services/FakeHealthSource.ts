import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import type { HealthReading } from '../../src/domain/healthCache';
import type { HealthSource } from '../../src/services/HealthSource';
import { fromDayNumber, toDayNumber, type IsoDate } from '../../src/utils/dates';

export const HEALTH_MODES = ['granted', 'denied', 'unavailable', 'empty', 'slow'] as const;
export type HealthMode = (typeof HEALTH_MODES)[number];

export const SLOW_READ_MS = 4000;

/** The same date always gets the same values. */
function createReading(dayNumber: number): HealthReading {
  const random = randomLcg(Math.abs(Math.sin(dayNumber)));
  const exerciseMin = Math.round(random() * 80);
  return {
    date: fromDayNumber(dayNumber),
    exerciseMin,
    activeEnergyKcal: Math.round(320 + exerciseMin * 6 + random() * 200),
  };
}

export class FakeHealthSource implements HealthSource {
  constructor(public mode: HealthMode = 'granted') {}

  async isAvailable(): Promise<boolean> {
    return this.mode !== 'unavailable';
  }

  async requestAccess(): Promise<'granted' | 'denied'> {
    return (await this.hasAccess()) ? 'granted' : 'denied';
  }

  async hasAccess(): Promise<boolean> {
    return this.mode !== 'denied' && this.mode !== 'unavailable';
  }

  async readDaily(from: IsoDate, to: IsoDate): Promise<HealthReading[]> {
    if (!(await this.hasAccess())) {
      throw new Error(`readDaily was called in mode "${this.mode}".`);
    }
    if (this.mode === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_READ_MS));
    }
    const dayNumbers = range(toDayNumber(from), toDayNumber(to) + 1);
    return this.mode === 'empty' ? [] : dayNumbers.map(createReading);
  }

  async openSettings(): Promise<void> {}
}
