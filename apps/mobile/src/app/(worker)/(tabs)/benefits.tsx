export { BenefitsScreen as default } from '../../../features/benefits/benefits-screen';
