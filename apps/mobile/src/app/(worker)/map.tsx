export { OfferMapScreen as default } from '../../features/map/offer-map-screen';
