export { default as AskScreen } from './ui/AskScreen';
