export { default as LibraryScreen } from './ui/LibraryScreen';
