import { useCallback, useState } from 'react';

/** Returns a list of values and a stable function that adds or removes one. */
export function useToggleList(initialValues = []) {
  const [values, setValues] = useState(initialValues);
  const toggleValue = useCallback((value) => {
    setValues((current) =>
      current.includes(value) ? current.filter((other) => other !== value) : [...current, value],
    );
  }, []);
  return [values, toggleValue];
}
