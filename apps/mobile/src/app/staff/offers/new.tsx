export { NewOfferScreen as default } from '../../../features/offers/staff/offer-editor-screens';
