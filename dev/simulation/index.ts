export { generateLibrary } from './generate-library';
export { createRandom } from './random';
export type { SimulatedLibrary } from './types';
