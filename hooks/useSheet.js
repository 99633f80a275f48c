import { useState } from 'react';

const CLOSED_STATE = { isOpen: false, value: undefined };

/**
 * The state of one Sheet or Prompt, which the caller renders while `isOpen`. `value` is the
 * argument of `open`, such as the record to edit, until `close`.
 */
export function useSheet() {
  const [state, setState] = useState(CLOSED_STATE);
  return {
    ...state,
    open: (value) => setState({ isOpen: true, value }),
    close: () => setState(CLOSED_STATE),
  };
}
