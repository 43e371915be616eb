/**
 * Returns `{get, post, put, patch, delete}` for the server at `apiUrl`. Each takes a path and an
 * optional JSON or FormData body, resolves to the response body, and rejects on an error status.
 */
function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

module.exports = { createApiClient };
