export type * from './record-collection';
export * from './record-store';
export { recordVersionSchema } from './record-version';
