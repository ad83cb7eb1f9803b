export { AcceptInvitationScreen as default } from '../../features/auth/accept-invitation-screen';
