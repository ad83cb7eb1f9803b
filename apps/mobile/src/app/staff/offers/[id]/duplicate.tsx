export { DuplicateOfferScreen as default } from '../../../../features/offers/staff/offer-editor-screens';
