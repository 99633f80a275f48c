import { HOUR_MS } from '../../domain/time/units.js';

const LIFETIME_MS = 8 * HOUR_MS;

/**
 * The native module of expo-widgets, after its LiveActivity.swift and LiveActivityFactory.swift.
 * `activities` holds those on the lock screen; a test removes one to dismiss it.
 */
export function createNativeWidgets() {
  let startCount = 0;

  const isActive = ({ startedAt, dismissAt }) =>
    dismissAt === null && Date.now() < startedAt + LIFETIME_MS;

  function getActivity(id) {
    const activity = widgets.activities.find((candidate) => candidate.id === id);
    if (!activity) throw new Error(`Live activity ${id} was not found`);
    return activity;
  }

  const createInstance = (id) => ({
    getId: () => id,
    async update(json, staleAt) {
      const activity = getActivity(id);
      if (isActive(activity)) Object.assign(activity, { props: JSON.parse(json), staleAt });
    },
    async end(policy, dismissAt) {
      const activity = getActivity(id);
      if (policy === 'after') activity.dismissAt = dismissAt;
      else widgets.activities = widgets.activities.filter((other) => other !== activity);
    },
  });

  class LiveActivityFactory {
    constructor(name) {
      this.name = name;
    }

    start(json, _url, staleAt) {
      if (!widgets.canStart) throw new Error('The live activity cannot be started');
      startCount += 1;
      const fields = { id: startCount, name: this.name, startedAt: Date.now(), dismissAt: null };
      widgets.activities.push({ ...fields, props: JSON.parse(json), staleAt });
      return createInstance(startCount);
    }

    getInstances() {
      return widgets.activities
        .filter((activity) => activity.name === this.name && isActive(activity))
        .map(({ id }) => createInstance(id));
    }
  }

  const widgets = { activities: [], canStart: true, LiveActivityFactory };
  return widgets;
}
