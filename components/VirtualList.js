import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

// FlashList throws on a layout event that arrives after `index` has left its data, and an error
// in an event handler reaches no error boundary: https://github.com/Shopify/flash-list/issues/2291
function ListCell({ index, onLayout, ...viewProps }) {
  const { getRef } = useFlashListContext();

  function handleLayout(event) {
    if (getRef()?.getLayout(index)) onLayout(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A FlashList whose data can shrink safely. Takes the same props and `ref`. */
export function VirtualList(props) {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
