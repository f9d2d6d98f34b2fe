import type { Ikev2VpnModule } from '../../modules/ikev2-vpn';
import type { Services } from '../services';

/** An abort rejects at once; the native request then runs until its own timeout at most. */
export function createNewConnectionFetch(module: Ikev2VpnModule): Services['fetchOnNewConnection'] {
  return (url, signal) =>
    new Promise((resolve, reject) => {
      const rejectAsAborted = () => reject(new Error('The request was aborted by its signal.'));
      if (signal.aborted) return rejectAsAborted();

      signal.addEventListener('abort', rejectAsAborted);
      module
        .fetchOnNewConnection(url)
        .then(({ status, contentType, body }) => {
          resolve(new Response(body, { status, headers: { 'Content-Type': contentType } }));
        })
        .catch(reject)
        .finally(() => signal.removeEventListener('abort', rejectAsAborted));
    });
}
