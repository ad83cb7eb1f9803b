export { ApplicationInboxScreen as default } from '../../../features/applications/staff/application-inbox-screen';
