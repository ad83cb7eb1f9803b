export { EditOfferScreen as default } from '../../../../features/offers/staff/offer-editor-screens';
