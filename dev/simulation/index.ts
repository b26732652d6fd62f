export { generateLibrary } from './generate-library';
export { createRandom } from './random';
export type { LibraryOptions, SimulatedLibrary } from './types';
