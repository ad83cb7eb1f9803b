import type { Role } from '@relais/contracts';

import { DEMO_EMAILS } from '../../../demo-accounts';
import type { DemoBranchKey } from './demo-branches';

export interface DemoPerson {
  role: Role;
  firstName: string;
  lastName: string;
  postcode?: string;
  /** Defaults to `KEY@example.com`. */
  email?: string;
  /** Defaults to `lyon`. */
  branchKey?: DemoBranchKey;
  isAdministrator?: boolean;
  isUnverified?: boolean;
}

export const DEMO_PEOPLE = {
  camille: { role: 'staff', firstName: 'Camille', lastName: 'Roux', email: DEMO_EMAILS.staff },
  antoine: {
    role: 'staff',
    firstName: 'Antoine',
    lastName: 'Mercier',
    email: DEMO_EMAILS.administrator,
    isAdministrator: true,
  },
  claire: {
    role: 'staff',
    firstName: 'Claire',
    lastName: 'Fontaine',
    email: DEMO_EMAILS.otherBranchStaff,
    branchKey: 'paris',
  },

  ines: {
    role: 'candidate',
    firstName: 'Inès',
    lastName: 'Benali',
    postcode: '69003',
    email: DEMO_EMAILS.candidate,
  },
  sofia: { role: 'candidate', firstName: 'Sofia', lastName: 'Martins', postcode: '69100' },
  thomas: { role: 'candidate', firstName: 'Thomas', lastName: 'Lefèvre', postcode: '69500' },
  yanis: { role: 'candidate', firstName: 'Yanis', lastName: 'Kaci', postcode: '69200' },
  chloe: { role: 'candidate', firstName: 'Chloé', lastName: 'Nguyễn', postcode: '69007' },
  awa: { role: 'candidate', firstName: 'Awa', lastName: 'Traoré', postcode: '69120' },
  hugo: { role: 'candidate', firstName: 'Hugo', lastName: 'Perrin', postcode: '69330' },
  /** Complete file and accepted application: ready for a first assignment. */
  julien: { role: 'candidate', firstName: 'Julien', lastName: 'Morel', postcode: '69800' },
  /** Only signed up: every list is empty. */
  emma: {
    role: 'candidate',
    firstName: 'Emma',
    lastName: 'Girard',
    postcode: '69008',
    isUnverified: true,
  },
  lucas: {
    role: 'candidate',
    firstName: 'Lucas',
    lastName: 'Da Silva',
    postcode: '93100',
    branchKey: 'paris',
  },

  malik: {
    role: 'temp',
    firstName: 'Malik',
    lastName: 'Diallo',
    postcode: '69008',
    email: DEMO_EMAILS.temp,
  },
  lea: { role: 'temp', firstName: 'Léa', lastName: 'Garnier', postcode: '69150' },
  nabil: { role: 'temp', firstName: 'Nabil', lastName: 'Haddad', postcode: '69190' },
  karim: { role: 'temp', firstName: 'Karim', lastName: 'Bensaïd', postcode: '69140' },
  /** First assignment only planned: no hours, advance or pay document. */
  paul: { role: 'temp', firstName: 'Paul', lastName: 'Marchand', postcode: '69009' },
  /** Long names and titles, to check layouts. */
  marie: {
    role: 'temp',
    firstName: 'Marie-Clémentine',
    lastName: 'Andrianampoinimerina-Le Goff',
    postcode: '69370',
  },
  fatou: {
    role: 'temp',
    firstName: 'Fatou',
    lastName: 'N’Diaye',
    postcode: '75019',
    branchKey: 'paris',
  },
  /** Has asked for deletion, with hours left to approve. */
  bruno: { role: 'temp', firstName: 'Bruno', lastName: 'Carvalho', postcode: '69200' },
  /** Has asked for deletion; the purge is due within a week. */
  elodie: { role: 'candidate', firstName: 'Élodie', lastName: 'Vasseur', postcode: '69004' },
  /** Purged; his pay documents are retained. */
  gilles: { role: 'temp', firstName: 'Gilles', lastName: 'Renaud', postcode: '69100' },
  /** Deactivated. */
  denis: { role: 'staff', firstName: 'Denis', lastName: 'Lambert' },
} satisfies Record<string, DemoPerson>;

export type DemoPersonKey = keyof typeof DEMO_PEOPLE;
