export { default as OpenManual, useOpenManual } from './ui/OpenManual';
export { default as ReaderScreen } from './ui/ReaderScreen';
