import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated } from 'react-native';

const SETTLE_DELAY_MS = 150;

// The pages of one table share their `columns`. They scroll together, so that a reader who follows
// a column down the table stays in it.
const getSharedScroll = weakMapMemoize(() => ({ offset: null, listeners: new Set() }));

function shareOffset(columns, offset) {
  const sharedScroll = getSharedScroll(columns);
  sharedScroll.offset = offset;
  sharedScroll.listeners.forEach((listener) => listener());
}

/**
 * Returns `scrollX`, and the props of a horizontal Animated.ScrollView that starts at
 * `initialOffset` and rests only on `snapOffsets`.
 */
export function useColumnScroll(columns, snapOffsets, initialOffset) {
  const scrollViewRef = useRef(null);
  const requestedOffsetRef = useRef(null);
  const isDraggingRef = useRef(false);
  const [scrollX] = useState(() => new Animated.Value(0));

  function scrollToSharedOffset({ animated }) {
    if (isDraggingRef.current) return;
    const offset = getSharedScroll(columns).offset ?? initialOffset;
    const distances = snapOffsets.map((snapOffset) => Math.abs(snapOffset - offset));
    requestedOffsetRef.current = snapOffsets[distances.indexOf(Math.min(...distances))];
    scrollViewRef.current.scrollTo({ x: requestedOffsetRef.current, animated });
  }

  const onSharedScroll = useEffectEvent(() => scrollToSharedOffset({ animated: true }));
  useEffect(() => {
    const sharedScroll = getSharedScroll(columns);
    const listener = () => onSharedScroll();
    sharedScroll.listeners.add(listener);
    return () => {
      sharedScroll.listeners.delete(listener);
      if (sharedScroll.listeners.size === 0) sharedScroll.offset = null;
    };
  }, [columns]);

  // This also settles the scrolled page itself: `snapToOffsets` acts at the end of a drag, but not
  // for a mouse wheel or a screen reader.
  useEffect(() => {
    let timeoutId;
    const listenerId = scrollX.addListener(({ value }) => {
      clearTimeout(timeoutId);
      const isRequestedOffset = Math.abs(value - requestedOffsetRef.current) < 1;
      if (!isRequestedOffset) timeoutId = setTimeout(shareOffset, SETTLE_DELAY_MS, columns, value);
    });
    return () => {
      scrollX.removeListener(listenerId);
      clearTimeout(timeoutId);
    };
  }, [columns, scrollX]);

  const scrollViewProps = {
    ref: scrollViewRef,
    snapToOffsets: snapOffsets,
    decelerationRate: 'fast',
    scrollEventThrottle: 1,
    onScroll: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
      useNativeDriver: true,
    }),
    onScrollBeginDrag: () => (isDraggingRef.current = true),
    onScrollEndDrag: () => (isDraggingRef.current = false),
    // Follows the first layout, a rotation and a change of text size.
    onContentSizeChange: () => scrollToSharedOffset({ animated: false }),
  };
  return { scrollX, scrollViewProps };
}
