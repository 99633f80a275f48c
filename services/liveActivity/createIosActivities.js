import { after, createLiveActivity } from 'expo-widgets';
import { HOUR_MS } from '../../domain/time/units.js';
import { CountdownActivity } from './CountdownActivity.js';

const MAX_DISMISSAL_DELAY_MS = 4 * HOUR_MS;

function createActivity(name, symbolName, logger) {
  const factory = createLiveActivity(name, CountdownActivity);
  // An instance that waits for its timed dismissal is visible, but getInstances omits it.
  let dismissing = null;

  async function removeDismissing() {
    const instance = dismissing?.instance;
    dismissing = null;
    // `end` rejects when the system has removed the instance already.
    await instance?.end('immediate').catch((error) => logger.logError('liveActivity/end', error));
  }

  async function show({ lines, ...content }) {
    const props = { ...content, text: lines.join('\n'), symbolName };
    const json = JSON.stringify(props);
    if (dismissing?.json === json) return true;

    // A timed dismissal makes the content final, so it waits for the last countdown.
    const isFinal =
      content.dismissAt === content.endAt && content.endAt - Date.now() <= MAX_DISMISSAL_DELAY_MS;
    const [activeInstance] = factory.getInstances();
    // An earlier launch may have left the final countdown on the lock screen.
    if (isFinal && !activeInstance && !dismissing) return true;

    await removeDismissing();
    const endDate = new Date(content.endAt);
    await activeInstance?.update(props, endDate);
    const instance = activeInstance ?? factory.start(props, undefined, endDate);
    if (isFinal) {
      await instance.end(after(endDate), props);
      dismissing = { instance, json };
    }
    return true;
  }

  async function end() {
    await Promise.all(factory.getInstances().map((instance) => instance.end('immediate')));
    await removeDismissing();
  }

  return { show, end };
}

export function createIosActivities(logger) {
  const activities = {
    crewRest: createActivity('CrewRest', 'bed.double.fill', logger),
    holdover: createActivity('Holdover', 'snowflake', logger),
  };
  return {
    show: (kind, content) => activities[kind].show(content),
    end: (kind) => activities[kind].end(),
  };
}
