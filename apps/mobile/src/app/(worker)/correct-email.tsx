export { CorrectEmailScreen as default } from '../../features/auth/correct-email-screen';
