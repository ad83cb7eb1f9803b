export { StaffOfferScreen as default } from '../../../../features/offers/staff/staff-offer-screen';
