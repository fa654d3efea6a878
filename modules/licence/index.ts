export { loadLicence, useIsPro } from './data/licenceStore';
export { default as LicenceCard } from './ui/LicenceCard';
export { default as UpgradeScreen } from './ui/UpgradeScreen';
