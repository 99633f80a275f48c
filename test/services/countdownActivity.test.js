import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { CountdownActivity } from '../../services/liveActivity/CountdownActivity.js';

jest.mock('@expo/ui/swift-ui', () => ({}));

const VIEW_NAMES = ['HStack', 'Image', 'Spacer', 'Text', 'VStack'];
const PROPS = { title: 'Title', text: 'One\nTwo', startAt: 1000, endAt: 2000, staleText: 'Passed' };

// The widget extension evaluates the source string that Babel leaves in place of the function.
function renderLayout(environment) {
  const createNode = (type, props) => ({ type, ...props });
  const layout = runInNewContext(`(${CountdownActivity})`, {
    ...modifiers,
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  return layout(PROPS, environment);
}

test('shows the text in the lock screen banner', () => {
  expect(renderLayout({ isStale: false }).banner.children.at(-1).children).toBe('One\nTwo');
});

test('counts down to endAt', () => {
  const { timerInterval } = renderLayout({ isStale: false }).compactTrailing;

  expect(timerInterval.upper.getTime()).toBe(PROPS.endAt);
});

test('shows staleText in place of the countdown once stale', () => {
  expect(renderLayout({ isStale: true }).compactTrailing.children).toBe('Passed');
});
