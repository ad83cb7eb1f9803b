import { describe, expect, it } from 'vitest';

import {
  createMissingDocumentRow,
  getNextReminderDate,
  summarizeDocuments,
} from './document-rules';
import { REQUIRED_DOCUMENT_TYPES } from './document-types';

const CURRENT_TIME = new Date('2027-01-08T15:20:00Z');

function buildApprovedRow(type, expiryInstant = null) {
  const version = { status: 'approved', expiryInstant };
  return { type, state: 'valid', latestVersion: version, approvedVersion: version };
}

function listIssues(rows) {
  return summarizeDocuments(rows, CURRENT_TIME).issues.map(({ row, issue }) => [row.type, issue]);
}

describe('summarizeDocuments', () => {
  it('reports no issue for five valid required types and no driving licence', () => {
    const requiredRows = REQUIRED_DOCUMENT_TYPES.map((type) => buildApprovedRow(type));

    expect(listIssues([...requiredRows, createMissingDocumentRow('driving_licence')])).toEqual([]);
  });

  it('puts a cached valid row past its expiryInstant before a missing one', () => {
    const rows = [
      createMissingDocumentRow('bank'),
      buildApprovedRow('medical', '2027-01-07T23:00:00Z'),
    ];

    expect(listIssues(rows)).toEqual([
      ['medical', 'expired'],
      ['bank', 'missing'],
    ]);
  });

  it('reports only identity as expiring 60 days ahead', () => {
    const rows = ['identity', 'medical'].map((type) =>
      buildApprovedRow(type, '2027-03-09T23:00:00Z'),
    );

    expect(listIssues(rows)).toEqual([['identity', 'expiring']]);
  });

  it('counts a pending version as provided but not valid', () => {
    const pendingRow = {
      ...createMissingDocumentRow('bank'),
      latestVersion: { status: 'pending' },
    };

    const summary = summarizeDocuments([pendingRow, buildApprovedRow('identity')], CURRENT_TIME);

    expect(summary).toMatchObject({ providedCount: 2, validCount: 1 });
  });
});

it.each([
  ['identity', '2027-01-08', '2027-03-02'],
  ['medical', '2027-01-08', '2027-05-31'],
  ['medical', '2027-05-31', '2027-06-23'],
  ['medical', '2027-06-23', '2027-07-01'],
  ['medical', '2027-07-01', null],
])('a %s document expiring 2027-06-30 is reminded after %s on %s', (type, today, expectedDate) => {
  expect(getNextReminderDate(type, '2027-06-30', today)).toBe(expectedDate);
});
