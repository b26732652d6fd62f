import { runScenario } from '../../scripts/detect-trips/run-scenario';
import { parseScenario } from '../../scripts/detect-trips/scenario';
import scenarios from '../fixtures/trip-scenarios.json';
import { regionIndex } from './support';

test.each(scenarios)('$name', (scenario) => {
  const { output } = runScenario(
    parseScenario(JSON.stringify(scenario), regionIndex),
    regionIndex
  );
  expect(output).toMatchObject(scenario.expected);
  expect(output.counts).toEqual(scenario.expected.counts ?? expect.anything());
});
