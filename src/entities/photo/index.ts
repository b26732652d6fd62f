export * from './api/use-photo-query';
export * from './index.domain';
export { PhotoImage } from './ui/photo-image';
export { PhotoBanner } from './ui/photo-banner';
