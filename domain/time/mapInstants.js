/** Returns a deep copy of `fields` with `convert` applied to each value whose name ends in "At". */
export const mapInstants = (fields, convert) =>
  JSON.parse(JSON.stringify(fields), (name, value) =>
    name.endsWith('At') && value !== null ? convert(value) : value,
  );
