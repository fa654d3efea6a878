export { closeReadAloud, openReadAloud } from './data/player';
export { default as ReadAloudButton } from './ui/ReadAloudButton';
export { default as ReadAloudPlayer } from './ui/ReadAloudPlayer';
