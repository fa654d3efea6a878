export { default as SectionsScreen } from './ui/SectionsScreen';
