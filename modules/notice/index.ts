export { default as NoticeScreen } from './ui/NoticeScreen';
export { default as NoticeSheet } from './ui/NoticeSheet';
