export { CreditsPage } from './ui/credits-page';
export { HomeRegionPage } from './ui/home-region-page';
export { SettingsPage } from './ui/settings-page';
