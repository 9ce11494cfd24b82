import type { ReactElement } from 'react';
import { DATA_SET_NAMES } from './sampleData/dataSets';
import { HEALTH_MODES } from './services/FakeHealthSource';
import { FAULTS } from './services/injectFault';

const CONTROL_GROUPS = [
  { title: 'Replace the data with', parameter: 'data', values: DATA_SET_NAMES },
  { title: 'Health store', parameter: 'health', values: HEALTH_MODES },
  { title: 'Database fault', parameter: 'fault', values: FAULTS },
];

export interface PhoneFrameProps {
  /** The query string that the page was opened with. */
  initialSearch: string;
}

function buildScenarioUrl(parameter: string, value: string): string {
  const parameters = new URLSearchParams(location.search);
  parameters.set(parameter, value);
  return `/?${parameters}`;
}

/** Shows the app in an iframe, which gives its sheets and window size a phone's bounds. */
export function PhoneFrame({ initialSearch }: PhoneFrameProps): ReactElement {
  const initialParameters = new URLSearchParams(initialSearch);
  return (
    <div className="stage">
      <div className="phone">
        <iframe title="Beltline" src={`/${initialSearch}`} />
      </div>
      <nav className="controls" aria-label="Scenarios">
        <h1>Beltline preview</h1>
        {CONTROL_GROUPS.map(({ title, parameter, values }) => (
          <section key={parameter}>
            <h2>{title}</h2>
            {values.map(value => (
              <a
                key={value}
                href={buildScenarioUrl(parameter, value)}
                aria-current={initialParameters.get(parameter) === value}
              >
                {value}
              </a>
            ))}
          </section>
        ))}
      </nav>
    </div>
  );
}
