export * from './index.domain';
export * from './model/scan-context';
export { AccessMessage } from './ui/access-message';
export { LibraryAlerts } from './ui/library-alerts';
export { ScanProgressBar } from './ui/scan-progress-bar';
