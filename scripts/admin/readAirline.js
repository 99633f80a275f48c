/** Resolves to `{ baseUrl, signingKey }`. Rejects for an unknown id, which is usually a typing error. */
export async function readAirline(firestore, airlineId) {
  const airline = (await firestore.collection('airlines').doc(airlineId).get()).data();
  if (!airline) {
    throw new Error(
      `Airline "${airlineId}" does not exist. Create it with admin:configure-airline.`,
    );
  }
  return airline;
}
