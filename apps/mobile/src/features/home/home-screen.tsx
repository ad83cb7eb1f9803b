import type { ReactElement } from 'react';

import { ListSkeleton, QueryView, Screen } from '../../design-system';
import { CandidateHome } from './candidate-home';
import { GreetingHeader } from './greeting-header';
import { useHomeQuery } from './use-home-query';
import { WorkerHome } from './worker-home';

export function HomeScreen(): ReactElement {
  const homeQuery = useHomeQuery();
  return (
    <Screen
      header={<GreetingHeader unreadNotificationCount={homeQuery.data?.unreadNotificationCount} />}
    >
      <QueryView query={homeQuery} skeleton={<ListSkeleton heroHeight={172} />}>
        {(home) => (
          <>
            {home.recommendedOffers && (
              <CandidateHome home={home} offers={home.recommendedOffers} />
            )}
            {home.currentWeek && <WorkerHome home={home} week={home.currentWeek} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
