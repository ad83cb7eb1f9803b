export { OfferListScreen as default } from '../../../features/offers/search/offer-list-screen';
