export * from './index.domain';
export * from './model/sync-context';
export { AccountChangeAlert } from './ui/account-change-alert';
