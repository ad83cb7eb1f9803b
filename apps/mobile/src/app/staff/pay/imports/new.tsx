export { NewPayImportScreen as default } from '../../../../features/pay-document-imports/staff/new-pay-import-screen';
