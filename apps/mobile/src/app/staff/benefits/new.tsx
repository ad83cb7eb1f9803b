export { NewBenefitScreen as default } from '../../../features/benefits/staff/benefit-editor-screens';
