import { Mutex } from 'async-mutex';

const LOG_DIRECTORY = 'log';
const LOG_PATH = `${LOG_DIRECTORY}/errors.txt`;
export const MAX_ENTRY_COUNT = 200;
const MAX_FRAME_COUNT = 6;
const MAX_CAUSE_DEPTH = 3;

const IDENTIFIER_PATTERN = /^[\w/-]{1,48}$/;
const FRAME_PATTERN = /^\s+at (?:async |new )?([\w$.<>]+) .*:(\d+:\d+)\)?$/gm;

// The message is left out, because it can quote a token, an address, a duty or a procedure.
function describeError(error, depth = 0) {
  const identifiers = [error?.name, error?.code ?? error?.errorCode].filter((value) =>
    IDENTIFIER_PATTERN.test(value ?? ''),
  );
  const frames = [...String(error?.stack).replace(error?.message, '').matchAll(FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, position]) => `${functionName}:${position}`);
  const hasCause = error?.cause && depth < MAX_CAUSE_DEPTH;
  const causeText = hasCause ? `, caused by ${describeError(error.cause, depth + 1)}` : '';
  return `${identifiers.join(' ')} [${frames.join(' < ')}]${causeText}`;
}

/** A log of the latest distinct errors, one per line, that stays on the device. */
export function createLogger(fileStorage) {
  const mutex = new Mutex();
  let lines = null;

  async function loadLines() {
    const hasLog = (await fileStorage.listDirectory(LOG_DIRECTORY)).length > 0;
    return hasLog ? (await fileStorage.readText(LOG_PATH)).split('\n').filter(Boolean) : [];
  }

  function addLine(source, error) {
    const description = `${source}: ${describeError(error)}`;
    // A repeated error replaces its earlier line, so that a retry loop cannot evict the others.
    const otherLines = (lines ?? []).filter((line) => !line.endsWith(description));
    lines = [...otherLines, `${new Date().toISOString()} ${description}`].slice(-MAX_ENTRY_COUNT);
  }

  // When the storage fails, the lines stay in memory and can still be shared.
  const runWithLines = (task) =>
    mutex.runExclusive(async () => {
      try {
        lines ??= await loadLines();
      } catch (error) {
        addLine('logger/read', error);
      }
      return task();
    });

  return {
    /** `source` is a constant such as "packages/import", never user data. Never rejects. */
    logError: (source, error) =>
      runWithLines(() => {
        addLine(source, error);
        return fileStorage.writeFile(LOG_PATH, lines.join('\n'));
      }).catch((writeError) => addLine('logger/write', writeError)),

    /** Resolves to the lines, oldest first. */
    readLines: () => runWithLines(() => lines),
  };
}
