import type { OfferTerms } from '@relais/contracts';
import type { ReactElement } from 'react';

import { Column, Row, Text } from '../../design-system';
import { SectorTile } from './sectors/sector-tile';

/** The top of a card about an offer. */
export function OfferHeading({
  offer,
  subtitle,
}: {
  offer: OfferTerms;
  subtitle: string;
}): ReactElement {
  return (
    <Row gap={12}>
      <SectorTile sector={offer.sector} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {offer.title}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}
