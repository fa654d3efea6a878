export { default as SettingsScreen } from './ui/SettingsScreen';
