import { defineTranslations } from '../../i18n/define-translations';

export const mapTranslations = defineTranslations({
  fr: {
    title: 'Carte des offres',
    surroundings: '{{name}} et alentours',
    branch: 'Agence',
    distance: 'à {{distanceKm}} km',
    center: 'Au centre',
    cityCount_one: '{{count}} ville',
    cityCount_other: '{{count}} villes',
    schematicLegend: 'Plan simplifié · cercles de {{intervalKm}} km',
    emptyTitle: 'Aucune offre dans cette zone',
    emptyMessage: 'Élargissez le rayon ou retirez un filtre.',
  },
  en: {
    title: 'Map of offers',
    surroundings: '{{name}} and nearby',
    branch: 'Branch',
    distance: '{{distanceKm}} km away',
    center: 'At the centre',
    cityCount_one: '{{count}} city',
    cityCount_other: '{{count}} cities',
    schematicLegend: 'Simplified map · {{intervalKm}} km rings',
    emptyTitle: 'No offers in this area',
    emptyMessage: 'Widen the radius or remove a filter.',
  },
});
