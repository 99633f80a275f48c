// Reading and checking years of roster takes seconds. Such work is a generator that yields after
// each short step, so that the app can render in between while a script runs it at once.
import { createTimeSlicer } from '../timeSlicer.js';

export function* mapInSteps(items, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    yield;
  }
  return results;
}

export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runStepsInSlices(steps, signal) {
  const slicer = createTimeSlicer({ signal });
  let step = steps.next();
  while (!step.done) {
    await slicer.yieldIfDue();
    step = steps.next();
  }
  return step.value;
}
