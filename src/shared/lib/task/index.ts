export * from './sliced-task';
