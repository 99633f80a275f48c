// An error boundary or a library reports some faults only on the console.
import { format } from 'node:util';

const messages = [];

for (const method of ['error', 'warn']) {
  console[method] = (...values) => messages.push(format(...values));
}

afterEach(() => {
  expect(messages.splice(0)).toEqual([]);
});
