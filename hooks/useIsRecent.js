import { useEffect, useState } from 'react';

/** True for `durationMs` after mounting and after each change of `value`, from that same render. */
export function useIsRecent(value, durationMs) {
  const [state, setState] = useState({ value, isRecent: true });
  if (!Object.is(state.value, value)) setState({ value, isRecent: true });

  useEffect(() => {
    const timeoutId = setTimeout(() => setState({ value, isRecent: false }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [value, durationMs]);

  return state.isRecent;
}
