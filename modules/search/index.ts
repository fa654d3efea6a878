export { default as PinnedPassage } from './ui/PinnedPassage';
export { default as ResultList } from './ui/ResultList';
export { default as SearchScreen } from './ui/SearchScreen';
export { endSearch } from './ui/searchStore';
