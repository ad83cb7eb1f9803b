export { AdvanceReviewScreen as default } from '../../../features/advances/staff/advance-review-screen';
