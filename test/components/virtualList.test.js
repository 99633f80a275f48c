import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from '../../components/VirtualList.js';
import { renderElement } from '../support/renderElement.js';

const TALLER_ROW_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 80 } } };

const renderItem = ({ item }) => <Text>{item}</Text>;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

/** Renders two rows, removes the second, and returns the layout handler that it had. */
function removeLastRow(List) {
  renderElement(<List data={['First', 'Last']} renderItem={renderItem} />);
  const handleLayout = findLayoutHandler(screen.getByText('Last'));
  screen.rerender(<List data={['First']} renderItem={renderItem} />);
  return handleLayout;
}

// When this test fails after an upgrade, FlashList can replace VirtualList.
test('FlashList itself throws on the late layout event of a removed row', () => {
  const handleLayout = removeLastRow(FlashList);

  expect(() => handleLayout(TALLER_ROW_EVENT)).toThrow('index out of bounds');
});

test('ignores the late layout event of a removed row', () => {
  const handleLayout = removeLastRow(VirtualList);

  expect(() => handleLayout(TALLER_ROW_EVENT)).not.toThrow();
});

test('lays the rows out again when one changes its height', () => {
  const onCommitLayout = jest.fn();
  renderElement(
    <VirtualList data={['First']} renderItem={renderItem} onCommitLayoutEffect={onCommitLayout} />,
  );
  onCommitLayout.mockClear();

  act(() => findLayoutHandler(screen.getByText('First'))(TALLER_ROW_EVENT));

  expect(onCommitLayout).toHaveBeenCalled();
});
