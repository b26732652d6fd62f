import { randomInt } from 'node:crypto';

import { InvalidArgumentError, program } from 'commander';

import { simulateSync } from '../dev/sync/simulation/simulate-sync';

function parseNaturalNumber(text: string): number {
  if (!/^\d+$/.test(text))
    throw new InvalidArgumentError('Expected a non-negative integer.');
  return Number(text);
}

void program
  .description(
    'Checks that three phones converge and lose no saved text under random edits and faults.'
  )
  .option('--runs <count>', 'number of scenarios', parseNaturalNumber, 10_000)
  .option(
    '--seed <integer>',
    'seed of the scenarios',
    parseNaturalNumber,
    randomInt(2 ** 31)
  )
  .action(async ({ runs, seed }: { runs: number; seed: number }) => {
    console.log({ runs, seed, ...(await simulateSync(runs, seed)) });
  })
  .parseAsync();
