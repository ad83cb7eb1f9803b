export { CvScreen as default } from '../../features/cvs/cv-screen';
