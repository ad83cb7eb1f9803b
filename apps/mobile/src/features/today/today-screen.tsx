import type { ReactElement } from 'react';

import { StaffSectionScreen } from '../../navigation/staff/staff-section-screen';
import { GreetingHeader } from '../home/greeting-header';

export function TodayScreen(): ReactElement {
  return (
    <StaffSectionScreen section="today" header={<GreetingHeader />}>
      {null}
    </StaffSectionScreen>
  );
}
