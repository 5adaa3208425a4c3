import assert from 'node:assert/strict';

/**
 * Calls the API at `url` as the holder of `token`. `send` gives `{ status, body, headers }`; `get`,
 * `post`, `put`, `patch` and `delete` give the body and fail the test on a refusal.
 */
export function apiClient(url, token) {
  async function send(method, path, body, headers) {
    const asJson = body !== undefined && !(body instanceof Uint8Array);
    const response = await fetch(new URL(path, url), {
      method,
      body: asJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(asJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  }

  const expectOk = (method) => async (path, body, headers) => {
    const answer = await send(method, path, body, headers);
    assert.equal(answer.status, 200, `${method} ${path}: ${JSON.stringify(answer.body.error)}`);
    return answer.body;
  };

  return {
    token,
    send,
    get: expectOk('GET'),
    post: expectOk('POST'),
    put: expectOk('PUT'),
    patch: expectOk('PATCH'),
    delete: expectOk('DELETE'),
  };
}

/** Checks that `answer` is this refusal, and gives its `error`. */
export function assertRefused(answer, status, code) {
  assert.deepEqual(
    [answer.status, answer.body.error?.code],
    [status, code],
    JSON.stringify(answer.body.error),
  );
  return answer.body.error;
}
