export { PayDocumentScreen as default } from '../../../../features/pay-documents/pay-document-screen';
