import { AxiosError } from 'axios';

class ErrorResponse extends Error {
  constructor(status, body) {
    super(`HTTP ${status}: ${body.code}`);
    Object.assign(this, { status, body });
  }
}

/** Makes the handler that calls it answer with `status` and `body`. */
export function respondWithError(status, body) {
  throw new ErrorResponse(status, { message: 'Refused.', ...body });
}

function createFakeSocket() {
  const socket = {
    sentMessages: [],
    isClosed: false,
    send: (text) => socket.sentMessages.push(JSON.parse(text)),
    close: () => (socket.isClosed = true),
    emitOpen: () => socket.onopen?.(),
    emitMessage: (message) => socket.onmessage?.({ data: JSON.stringify(message) }),
    emitClose: (code) => socket.onclose?.({ code }),
  };
  return socket;
}

/**
 * An axios adapter and socket factory with no network.
 *
 * `on('PATCH /vehicles/:vehicleId', handler)` answers with the result of `handler(request)`; the
 * last matching registration wins, until the returned function removes it. A request is
 * `{method, path, pathParams, params, body, headers}`. While `isOffline` is true, none arrives.
 */
export function createFakeApi() {
  const routes = [];
  const api = { requests: [], sockets: [], isOffline: false };

  api.on = (requestLine, handler) => {
    const pattern = new RegExp(`^${requestLine.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const route = { pattern, handler };
    routes.unshift(route);
    return () => routes.splice(routes.indexOf(route), 1);
  };

  /** Returns the requests whose method and path are exactly `route`, such as 'GET /me'. */
  api.getRequests = (route) =>
    api.requests.filter(({ method, path }) => `${method} ${path}` === route);

  api.httpAdapter = async (config) => {
    if (api.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    api.requests.push(request);
    const requestLine = `${request.method} ${request.path}`;
    const route = routes.find(({ pattern }) => pattern.test(requestLine));
    try {
      if (!route) {
        respondWithError(404, { code: 'not_found', message: `no handler for ${requestLine}` });
      }
      const pathParams = { ...requestLine.match(route.pattern).groups };
      const body = await route.handler({ ...request, pathParams });
      return { status: 200, data: body && JSON.parse(JSON.stringify(body)), headers: {}, config };
    } catch (error) {
      if (!(error instanceof ErrorResponse)) {
        throw error;
      }
      const response = { status: error.status, data: error.body, headers: {}, config };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  };

  api.createSocket = () => {
    api.sockets.push(createFakeSocket());
    return api.sockets.at(-1);
  };

  /** Delivers a server event, such as `{type: 'feed.item'}`, on the newest socket. */
  api.emitEvent = (message) => api.sockets.at(-1).emitMessage(message);

  return api;
}
