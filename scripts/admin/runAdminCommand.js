import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { object, string } from 'yup';
import { createUsageError, parseCommandLine } from '../commandLine.js';

export const airlineIdOption = string()
  .trim()
  .required()
  .matches(/^[a-z0-9-]{1,40}$/, '${path} must be 1 to 40 lower-case letters, digits or hyphens');

function parseOptions(optionSchemas, usage) {
  const entries = Object.entries({ project: string().trim().required(), ...optionSchemas });
  const mapSchemas = (getValue) =>
    Object.fromEntries(entries.map(([name, schema]) => [name, getValue(schema, name)]));

  const { values } = parseCommandLine({
    usage,
    options: mapSchemas(({ type }) => ({ type: type === 'boolean' ? type : 'string' })),
  });
  const labelledSchemas = mapSchemas((schema, name) => schema.label(`--${name}`));
  try {
    return object(labelledSchemas).validateSync({ ...values }, { abortEarly: false });
  } catch (error) {
    throw createUsageError(error.errors.join('\n'), usage, error);
  }
}

/**
 * Runs a command on the Firebase project that `--project` names. `options` maps each other option
 * to its Yup schema. `run(values, { auth, firestore })` resolves to the text to print; the message
 * of a rejection is printed with exit code 1.
 */
export async function runAdminCommand({ usage, options, run }) {
  try {
    const values = parseOptions(options, usage);
    const app = initializeApp({ projectId: values.project });
    try {
      console.log(await run(values, { auth: getAuth(app), firestore: getFirestore(app) }));
    } finally {
      await deleteApp(app);
    }
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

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
