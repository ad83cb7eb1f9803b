export { StaffOfferListScreen as default } from '../../../features/offers/staff/staff-offer-list-screen';
