import type { ReactElement } from 'react';

import { Screen } from '../../design-system';
import { GreetingHeader } from './greeting-header';

export function HomeScreen(): ReactElement {
  return <Screen header={<GreetingHeader />}>{null}</Screen>;
}
