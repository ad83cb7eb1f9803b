export { PayImportItemScreen as default } from '../../../../../features/pay-document-imports/staff/pay-import-item-screen';
