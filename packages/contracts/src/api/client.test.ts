import { afterEach, describe, expect, it, vi } from 'vitest';

import { apiRoutes } from '../features';
import { buildRequestPath, parseResponseBody, sendApiRequest } from './client';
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

describe('sendApiRequest', () => {
  afterEach(() => vi.useRealTimers());

  it('times out when the response body stays pending after the abort', async () => {
    vi.useFakeTimers();
    const fetch = async () => new Response(new ReadableStream());

    const request = sendApiRequest({ apiUrl: '', fetch }, apiRoutes.getMe, {});

    await Promise.all([expect(request).rejects.toThrow(NetworkError), vi.runAllTimersAsync()]);
  });
});
