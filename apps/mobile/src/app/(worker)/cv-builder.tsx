export { CvBuilderScreen as default } from '../../features/cv-builder/cv-builder-screen';
