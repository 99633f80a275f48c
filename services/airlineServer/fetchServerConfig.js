import { FailureError, rethrowAs } from '../../domain/failure.js';
import { SERVER_CONFIG_PATH } from '../../domain/server/serverAddress.js';
import { parseServerConfig } from '../../domain/server/serverReplies.js';

/** Resolves to `{ airlineName, firebase }`. */
export async function fetchServerConfig(serverUrl, signal) {
  const response = await fetch(`${serverUrl}${SERVER_CONFIG_PATH}`, { signal }).catch(
    rethrowAs('unreachable'),
  );
  if (response.status >= 500) throw new FailureError('unreachable');
  if (!response.ok) throw new FailureError('invalidServerConfig');
  return parseServerConfig(await response.text().catch(rethrowAs('unreachable')));
}
