import { object, string, type Decoder } from 'decoders';

import { ApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 10_000;

export const jsonDecoder = string.transform((text): unknown => JSON.parse(text));
const errorBodyDecoder = jsonDecoder.pipe(object({ code: string }));

type Send = (signal: AbortSignal) => Promise<Response>;

/** The timeout covers the body too, because a connection can stall after the headers. */
async function readResponse(send: Send): Promise<{ response: Response; body: string }> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await send(timeout.signal);
    return { response, body: await response.text() };
  } catch {
    // The cause is dropped: its message can hold an address, which crash reports must not.
    throw new ApiError(timeout.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to a successful response that is JSON or 204. Rejects with ApiError otherwise. */
export async function sendRequest(send: Send): Promise<Response> {
  const { response, body } = await readResponse(send);
  const { status, headers } = response;
  if (status === 204) return new Response(null, { status, headers });
  if (status < 300 && jsonDecoder.decode(body).ok) {
    return new Response(body, { status, headers });
  }

  const errorBody = errorBodyDecoder.value(body);
  if (!errorBody) throw new ApiError('invalidResponse');
  throw new ApiError('refused', { status, code: errorBody.code });
}

/** Returns the decoded body of a client call. A body of another shape is an ApiError. */
export async function getData<Data>(
  call: Promise<{ data?: Data }>,
  decoder: Decoder<Data>,
): Promise<Data> {
  const result = decoder.decode((await call).data);
  if (!result.ok) throw new ApiError('invalidResponse');
  return result.value;
}
