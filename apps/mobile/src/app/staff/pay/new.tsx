export { PublishPayDocumentScreen as default } from '../../../features/pay-documents/staff/publish-pay-document-screen';
