import { createElement } from 'react';

/** Calls `requireComponent` at the first render, which keeps that module out of the launch. */
export const createLazyComponent = (requireComponent) =>
  function LazyComponent(props) {
    return createElement(requireComponent(), props);
  };
