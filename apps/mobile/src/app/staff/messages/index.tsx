export { MessageInboxScreen as default } from '../../../features/messages/staff/message-inbox-screen';
