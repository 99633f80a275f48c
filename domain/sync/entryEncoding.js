// An entry travels as `[key, value, updatedAt, author, enteredAt]`, without trailing defaults,
// which makes a check a quarter of its stored size. `author` is an index into `deviceIds`, the ids
// of the sender and the receiver, or else the id of a third device.

export function encodeEntry({ key, value, enteredAt, updatedAt, updatedBy }, deviceIds) {
  const author = deviceIds.includes(updatedBy) ? deviceIds.indexOf(updatedBy) : updatedBy;
  if (enteredAt !== updatedAt) return [key, value, updatedAt, author, enteredAt];
  return author === 0 ? [key, value, updatedAt] : [key, value, updatedAt, author];
}

/** The caller validates the result. */
export function decodeEntry([key, value, updatedAt, author = 0, enteredAt = updatedAt], deviceIds) {
  const updatedBy = typeof author === 'number' ? deviceIds[author] : author;
  return { key, value, enteredAt, updatedAt, updatedBy };
}
