import * as v from 'valibot';
import { dateSchema } from '../src/domain/schemas';
import { DATA_SET_NAMES } from './sampleData/dataSets';
import { HEALTH_MODES } from './services/FakeHealthSource';
import { FAULTS } from './services/injectFault';

/** The preview's URL parameters. docs/testing.md describes each. */
const scenarioSchema = v.object({
  data: v.optional(v.picklist(DATA_SET_NAMES)),
  units: v.optional(v.picklist(['metric', 'imperial']), 'metric'),
  today: v.optional(dateSchema),
  health: v.optional(v.picklist(HEALTH_MODES), 'granted'),
  fault: v.optional(v.picklist(FAULTS), 'none'),
  persist: v.optional(v.picklist(['on', 'off']), 'on'),
});

export type Scenario = v.InferOutput<typeof scenarioSchema>;

/** Throws an error that names each invalid parameter. */
export function parseScenario(parameters: URLSearchParams): Scenario {
  const result = v.safeParse(scenarioSchema, Object.fromEntries(parameters));
  if (!result.success) {
    throw new Error(`Invalid URL parameter:\n${v.summarize(result.issues)}`);
  }
  return result.output;
}
