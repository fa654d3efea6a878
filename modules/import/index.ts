export { pickAndImport, retryImport } from './data/actions';
export { isIndexWhole } from './data/importManual';
export { useImportProgress } from './data/importStore';
export { deleteAllManuals, deleteManual, recoverAtLaunch, storageUsed } from './data/upkeep';
export { importMessage } from './logic/errors';
export { default as ExtractorHost } from './ui/ExtractorHost';
export { default as ImportSheet } from './ui/ImportSheet';
