export { HomePicker } from './ui/home-picker';
