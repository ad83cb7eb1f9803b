/** The phone's connection to the test server. */
export class FakeNetwork {
  /** Each request sent, as `METHOD /path`. */
  requests = [];
  /**
   * Set it to inject faults: `(request, sendRequest) => Promise<Response>`, where `request` is
   * `METHOD /path`. Throwing before `sendRequest()` loses the request; after it, the response.
   */
  interceptRequest = (_request, sendRequest) => sendRequest();
  isOnline = true;
  listeners = new Set();
  pendingResponses = new Set();

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  /** While false, the phone has a connection but every request fails. */
  setServerReachable(isReachable) {
    this.interceptRequest = (_request, sendRequest) =>
      isReachable ? sendRequest() : Promise.reject(new TypeError('Network request failed'));
  }

  /** The server handles each `droppedRequest` (`METHOD /path`), but its response is lost. */
  dropResponses(droppedRequest) {
    this.interceptRequest = async (request, sendRequest) => {
      const response = await sendRequest();
      if (request === droppedRequest) throw new TypeError('Network request failed');
      return response;
    };
  }

  addListener(listener) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  // `signal` is omitted: Node's fetch refuses the preset's AbortSignal.
  async sendRequest(url, { method, headers, body }) {
    if (!this.isOnline) throw new TypeError('Network request failed');
    const request = `${method} ${url.replace(server.testServer.url, '').split('?')[0]}`;
    this.requests.push(request);
    const response = this.interceptRequest(request, () =>
      nodeGlobals.fetch(url, { method, headers, body }),
    );
    this.pendingResponses.add(response);
    return response;
  }

  waitUntilIdle() {
    return Promise.allSettled(this.pendingResponses);
  }
}
