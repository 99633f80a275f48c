import { render } from '@testing-library/react-native';

const createNodeMock = () => ({
  measure() {},
  measureInWindow() {},
  measureLayout() {},
  setNativeProps() {},
});

/** Testing Library's `render`, with the native methods that libraries call on the ref of a View. */
export const renderElement = (element) => render(element, { createNodeMock });
