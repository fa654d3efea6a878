export { default as TranslateSheet } from './ui/TranslateSheet';
