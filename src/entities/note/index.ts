export * from './index.domain';
export * from './model/note-context';
