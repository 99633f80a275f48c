import { after, createLiveActivity } from 'expo-widgets';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/units.js';
import { CountdownActivity } from './CountdownActivity.js';

const MAX_DISMISSAL_DELAY_MS = 4 * HOUR_MS;
// iOS ends an instance this long after its start. An update does not extend it.
const LIFETIME_MS = 8 * HOUR_MS;
const MIN_RENEWAL_AGE_MS = 5 * MINUTE_MS;

function createActivity(name, symbolName, logger) {
  const factory = createLiveActivity(name, CountdownActivity);
  // `{ instance, startedAt, finalJson? }` of the last instance that this launch started.
  // getInstances omits an ended one, although it stays visible until its dismissal.
  let latest = null;

  /** Resolves to whether the call succeeded. It rejects for a dismissed instance. */
  const settleCall = (call) =>
    call.then(
      () => true,
      (error) => {
        logger.logError('liveActivity/dismissed', error);
        return false;
      },
    );

  function canKeepLatest(props, activeInstances) {
    if (!latest) return false;
    const { instance, startedAt, finalJson } = latest;
    // iOS ignores the update of an ended instance, which only shows whether it still exists.
    if (finalJson) return finalJson === JSON.stringify(props) && settleCall(instance.update(props));
    const expiresEarly = startedAt + LIFETIME_MS < (props.dismissAt ?? props.endAt);
    const needsRenewal = expiresEarly && Date.now() - startedAt >= MIN_RENEWAL_AGE_MS;
    return activeInstances.length > 0 && !needsRenewal;
  }

  function listVisibleInstances() {
    const instances = factory.getInstances();
    const isLatestActive = instances.some((other) => other.getId() === latest?.instance.getId());
    return latest && !isLatestActive ? [...instances, latest.instance] : instances;
  }

  const removeInstances = (instances) =>
    Promise.all(instances.map((instance) => settleCall(instance.end('immediate'))));

  async function showActivity({ lines, ...content }) {
    const props = { ...content, text: lines.join('\n'), symbolName };
    const endDate = new Date(content.endAt);
    // The update comes first, because iOS refuses a start in the background.
    const activeInstances = factory.getInstances();
    await Promise.all(activeInstances.map((instance) => instance.update(props, endDate)));

    if (!(await canKeepLatest(props, activeInstances))) {
      const replacedInstances = listVisibleInstances();
      latest = { instance: factory.start(props, undefined, endDate), startedAt: Date.now() };
      await removeInstances(replacedInstances);
    }

    // A timed dismissal makes the content final, so it waits for the last countdown.
    const isFinal =
      content.dismissAt === content.endAt && content.endAt - Date.now() <= MAX_DISMISSAL_DELAY_MS;
    if (isFinal && !latest.finalJson) {
      await latest.instance.end(after(endDate), props);
      latest.finalJson = JSON.stringify(props);
    }
    return true;
  }

  async function endActivity() {
    await removeInstances(listVisibleInstances());
    latest = null;
  }

  return { showActivity, endActivity };
}

export function createIosActivities(logger) {
  const activities = {
    crewRest: createActivity('CrewRest', 'bed.double.fill', logger),
    holdover: createActivity('Holdover', 'snowflake', logger),
  };
  return {
    show: (kind, content) => activities[kind].showActivity(content),
    end: (kind) => activities[kind].endActivity(),
  };
}
