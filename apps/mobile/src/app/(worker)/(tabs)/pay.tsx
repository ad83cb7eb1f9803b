export { PayScreen as default } from '../../../features/pay-documents/pay-screen';
