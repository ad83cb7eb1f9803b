export { BulkExtensionScreen as default } from '../../../features/assignment-extensions/staff/bulk-extension-screen';
