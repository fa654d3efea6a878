export { default as AppError } from './ui/AppError';
export { default as AppShell } from './ui/AppShell';
