export { PayImportScreen as default } from '../../../../../features/pay-document-imports/staff/pay-import-screen';
