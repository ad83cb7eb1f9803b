export { AdvanceRequestScreen as default } from '../../../../features/advances/advance-request-screen';
