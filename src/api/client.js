import { create as createAxios, isAxiosError, isCancel } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const OFFLINE_MESSAGE = "Can't reach Lotside. Check your connection and try again.";
const SERVER_ERROR_MESSAGE = 'Lotside had a problem. Try again in a moment.';

/** A failed request. `message` is text for the user, and `status` is 0 without a response. */
export class ApiError extends Error {
  constructor({ status = 0, code, message, fields = {}, body = null }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.body = body;
  }
}

export function createOfflineError() {
  return new ApiError({ code: 'offline', message: OFFLINE_MESSAGE });
}

function convertToApiError(response) {
  if (!response?.status) {
    return createOfflineError();
  }
  const { status, data: body } = response;
  // An error page from a reverse proxy has no code or message.
  const { code = 'server_error', message = SERVER_ERROR_MESSAGE, fields } = body ?? {};
  return new ApiError({ status, code, message, fields, body });
}

/**
 * Returns an axios instance that sends the bearer token and rejects with ApiError.
 * `onUnauthorized` receives the refused token, because a response can outlive its session.
 */
export function createApiClient({
  apiUrl,
  adapter,
  signal,
  getToken,
  onUnauthorized,
  onReachabilityChange,
}) {
  const client = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter, signal });

  client.interceptors.request.use((config) => {
    const sessionToken = getToken();
    if (sessionToken) {
      config.headers.Authorization = `Bearer ${sessionToken}`;
    }
    return { ...config, sessionToken };
  });

  client.interceptors.response.use(
    (response) => {
      // A guest network or a web filter can answer with its own page, which confirms nothing.
      const isFromServer = !response.headers.has('Content-Type', /^text\/html/);
      onReachabilityChange(isFromServer);
      if (!isFromServer) {
        throw createOfflineError();
      }
      return response;
    },
    (error) => {
      if (!isAxiosError(error) || isCancel(error)) {
        throw error;
      }
      const apiError = convertToApiError(error.response);
      onReachabilityChange(apiError.code !== 'offline');
      if (apiError.status === 401 && error.config.sessionToken) {
        onUnauthorized(error.config.sessionToken);
      }
      throw apiError;
    },
  );

  return client;
}

/** Returns the request options with which a repeated request succeeds and changes nothing. */
export function withIdempotencyKey(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
