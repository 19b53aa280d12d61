import { format } from 'date-fns/format';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/dates';
import { SCENARIOS } from '../../scenarios/scenarios';
import type { PreviewPhone } from '../phone/createPreviewPhone';
import { SelectControl } from './SelectControl';

const WALK_STEP_COUNTS = [50, 500, 5000];
const CLOCK_JUMPS_MS = { '30 min': 30 * MINUTE_MS, '1 hour': HOUR_MS, '1 day': 24 * HOUR_MS };

interface Props {
  phone: PreviewPhone;
}

function loadScenario(scenario: string): void {
  const parameters = new URLSearchParams(window.location.search);
  parameters.set('scenario', scenario);
  window.location.search = parameters.toString();
}

export function ScenarioControls({ phone }: Props) {
  const { clock, stepSource } = phone.fakes;

  return (
    <section>
      <SelectControl
        label="Scenario (erases the data)"
        options={SCENARIOS}
        value={phone.scenario}
        onChange={loadScenario}
      />
      <div className="buttons">
        {WALK_STEP_COUNTS.map(stepCount => (
          <button key={stepCount} onClick={() => stepSource.addSteps(stepCount, clock.getNowMs())}>
            Walk {stepCount}
          </button>
        ))}
      </div>
      <h2>Clock: {format(clock.getNowMs(), 'EEE d MMM yyyy, HH:mm')}</h2>
      <div className="buttons">
        {Object.entries(CLOCK_JUMPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => clock.advanceBy(durationMs)}>
            + {label}
          </button>
        ))}
      </div>
    </section>
  );
}
