import { describe, expect, it } from 'vitest';

import { apiRoutes } from '../features';
import { buildRequestPath, parseResponseBody } from './client';
import { ApiError, NetworkError } from './errors';

describe('buildRequestPath', () => {
  it('encodes query values', () => {
    expect(buildRequestPath(apiRoutes.searchCommunes, { query: { query: 'a&b=é' } })).toBe(
      '/v1/communes?query=a%26b%3D%C3%A9',
    );
  });
});

describe('parseResponseBody', () => {
  it('treats an HTML page with status 200 as a network error', () => {
    expect(() => parseResponseBody(apiRoutes.getMe, 200, '<html>Wi-Fi</html>')).toThrow(
      NetworkError,
    );
  });

  it('converts a problem into an ApiError', () => {
    const problem = JSON.stringify({ status: 404, code: 'not_found', detail: 'Unknown id' });

    expect(() => parseResponseBody(apiRoutes.getMe, 404, problem)).toThrow(ApiError);
  });
});
