import { afterAll, beforeAll, beforeEach } from 'vitest';

import { resetTestServer, startTestServer, stopTestServer } from './fixtures';

beforeAll(() => startTestServer());
beforeEach(() => resetTestServer());
afterAll(() => stopTestServer());
