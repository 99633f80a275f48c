import { weakMapMemoize } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

// Keyed by gateway, so two apps in one process share no state.
const getMutex = weakMapMemoize((_gateway) => new Mutex());

const COMPARED_FIELDS = ['id', 'firesAt', 'title', 'body'];

const includesEntry = (entries, entry) =>
  entries.some((other) => COMPARED_FIELDS.every((field) => other[field] === entry[field]));

async function filterPermitted(gateway, entries) {
  const permissions = await Promise.all(entries.map(({ kind }) => gateway.getPermission(kind)));
  return entries.filter((_entry, index) => permissions[index] === 'granted');
}

function isObsolete(scheduledEntry, expectedEntries, now) {
  const expectedEntry = expectedEntries.find(({ id }) => id === scheduledEntry.id);
  if (!expectedEntry) return true;
  const isRinging = scheduledEntry.firesAt <= now && expectedEntry.firesAt <= now;
  return !isRinging && !includesEntry(expectedEntries, scheduledEntry);
}

// Android still lists an alert that a force stop has removed, or that was set without exact timing.
const needsScheduling = (entry, scheduledEntries) =>
  entry.kind === 'alert' || !includesEntry(scheduledEntries, entry);

async function applyEntries({ gateway, logError }, idPrefix, expectedEntries) {
  const permittedEntries = await filterPermitted(gateway, expectedEntries);
  const scheduledEntries = await gateway.listScheduled();
  const now = Date.now();

  // One rejected call must not block the others; the read-back below reports it.
  await Promise.all(
    scheduledEntries
      .filter((entry) => entry.id.startsWith(idPrefix) && isObsolete(entry, permittedEntries, now))
      .map(({ id }) => gateway.cancel(id).catch(logError)),
  );
  await Promise.all(
    permittedEntries
      .filter((entry) => entry.firesAt > now && needsScheduling(entry, scheduledEntries))
      .map(({ id, firesAt, ...content }) => gateway.schedule(id, firesAt, content).catch(logError)),
  );

  const confirmedEntries = await gateway.listScheduled();
  function getStatus(entry) {
    const isPermitted = permittedEntries.includes(entry);
    if (isPermitted && includesEntry(confirmedEntries, entry)) return 'scheduled';
    if (entry.firesAt <= now) return 'past';
    return isPermitted ? 'failed' : 'denied';
  }
  return expectedEntries.map((entry) => ({
    id: entry.id,
    firesAt: entry.firesAt,
    status: getStatus(entry),
  }));
}

/**
 * Makes the gateway's entries whose id starts with `idPrefix` equal to `expectedEntries`,
 * `[{ id, firesAt, kind, title, body }]`. Calls run one after another, never prompt and never reject.
 *
 * A past entry is not scheduled, but keep it in the list: omitting it silences its alarm.
 *
 * Resolves to `[{ id, firesAt, status }]`, read back from the gateway. `status` is "scheduled" (or
 * still ringing), "past", "denied" (no permission) or "failed".
 */
export function reconcileNotifications(services, idPrefix, expectedEntries) {
  const { notificationGateway: gateway, logger } = services;
  const logError = (error) => logger.logError('notifications/reconcile', error);
  return getMutex(gateway)
    .runExclusive(() => applyEntries({ gateway, logError }, idPrefix, expectedEntries))
    .catch((error) => {
      logError(error);
      return expectedEntries.map(({ id, firesAt }) => ({ id, firesAt, status: 'failed' }));
    });
}
