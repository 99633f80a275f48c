import { SERVER_CONFIG_PATH } from '../../domain/server/serverAddress.js';
import { ServerError } from '../../domain/server/ServerError.js';
import { parseServerConfig } from '../../domain/server/serverReplies.js';
import { rejectWithCode } from './serverErrors.js';

/** Resolves to `{ airlineName, firebase }`. */
export async function fetchServerConfig(serverUrl, signal) {
  const response = await fetch(`${serverUrl}${SERVER_CONFIG_PATH}`, { signal }).catch(
    rejectWithCode('unreachable'),
  );
  if (response.status >= 500) throw new ServerError('unreachable');
  if (!response.ok) throw new ServerError('invalidServerConfig');
  return parseServerConfig(await response.text().catch(rejectWithCode('unreachable')));
}
