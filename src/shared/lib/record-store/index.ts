export type * from './record-collection';
export * from './record-store';
