import type { Locale, Role } from '@relais/contracts';
import type { Generated } from 'kysely';

import type { Timestamp } from '../../database/column-types';

export type EmailCodePurpose = 'verification' | 'password_reset' | 'invitation';

export interface AuthTables {
  users: {
    id: Generated<string>;
    role: Role;
    isAdministrator: Generated<boolean>;
    /** Null after a purge. */
    email: string | null;
    emailVerifiedAt: Timestamp | null;
    passwordHash: string | null;
    /** Both names are empty after a purge that retained no record. */
    firstName: string;
    lastName: string;
    phone: string | null;
    postcode: string | null;
    /** Null until the user chooses among the communes of an ambiguous postcode. */
    communeCode: string | null;
    branchId: string;
    locale: Locale;
    payrollNumber: string | null;
    consentedAt: Timestamp | null;
    consentVersion: string | null;
    createdAt: Timestamp;
    lastActiveAt: Timestamp;
    inactivityWarnedAt: Timestamp | null;
    deactivatedAt: Timestamp | null;
    deletionRequestedAt: Timestamp | null;
    purgedAt: Timestamp | null;
  };
  staffBranches: { userId: string; branchId: string };
  authSessions: {
    id: Generated<string>;
    userId: string;
    /** The generation of the latest refresh token issued. */
    refreshGeneration: Generated<number>;
    deviceName: string | null;
    createdAt: Timestamp;
    lastUsedAt: Timestamp;
  };
  totpCredentials: {
    userId: string;
    encryptedSecret: Buffer;
    /** The time step of the last accepted code; null until a first code confirms the secret. */
    lastUsedStep: number | null;
  };
  emailCodes: {
    userId: string;
    purpose: EmailCodePurpose;
    codeHash: Buffer;
    linkTokenHash: Buffer;
    attemptCount: number;
    expiresAt: Timestamp;
  };
}
