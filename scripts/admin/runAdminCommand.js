import { parseArgs } from 'node:util';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { object, string } from 'yup';

export const airlineIdOption = string()
  .trim()
  .required()
  .matches(/^[a-z0-9-]{1,40}$/, '${path} must be 1 to 40 lower-case letters, digits or hyphens');

function parseOptions(optionSchemas, usage) {
  const entries = Object.entries({ project: string().trim().required(), ...optionSchemas });
  const mapSchemas = (getValue) =>
    Object.fromEntries(entries.map(([name, schema]) => [name, getValue(schema, name)]));

  try {
    const { values } = parseArgs({
      options: mapSchemas(({ type }) => ({ type: type === 'boolean' ? type : 'string' })),
    });
    const labelledSchemas = mapSchemas((schema, name) => schema.label(`--${name}`));
    return object(labelledSchemas).validateSync({ ...values }, { abortEarly: false });
  } catch (error) {
    const messages = error.errors ?? [error.message];
    throw new Error([...messages, `Usage: ${usage}`].join('\n'), { cause: error });
  }
}

/**
 * Runs a command on the Firebase project that `--project` names. `options` maps each other option
 * to its Yup schema. `run(values, { auth, firestore })` resolves to the text to print; the message
 * of a rejection is printed with exit code 1.
 */
export async function runAdminCommand({ usage, options, run }) {
  if (process.argv.includes('--help')) {
    console.log(`Usage: ${usage}`);
    return;
  }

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
