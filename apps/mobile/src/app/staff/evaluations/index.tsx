export { ClientRatingListScreen as default } from '../../../features/evaluations/staff/client-rating-list-screen';
