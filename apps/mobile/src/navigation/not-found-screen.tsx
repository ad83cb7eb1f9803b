import type { ReactElement } from 'react';

import { NotFoundState, Screen, ScreenScrollView } from '../design-system';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <NotFoundState />
      </ScreenScrollView>
    </Screen>
  );
}
