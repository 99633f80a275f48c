import { boolean, string } from 'yup';
import { readAirline } from './readAirline.js';
import { airlineIdOption, runAdminCommand } from './runAdminCommand.js';

await runAdminCommand({
  usage:
    'npm run admin:publish-version -- --project ID --airline ID --name NAME [--latest VERSION] [--store-id ID] [--notes TEXT] [--remove]',
  options: {
    airline: airlineIdOption,
    name: string().trim().required().max(80),
    latest: string().trim().max(40).default(''),
    'store-id': string().trim().max(160).default(''),
    notes: string().trim().max(1000).default(''),
    remove: boolean(),
  },

  async run(values, { firestore }) {
    const { airline: airlineId, name, latest, 'store-id': storeId, notes, remove } = values;
    await readAirline(firestore, airlineId);
    // The id depends on the name only, so a device keeps its installed version across publications.
    const reference = firestore
      .collection('versionRecords')
      .doc(`published_${airlineId}_${encodeURIComponent(name.toLowerCase())}`);

    if (remove) {
      if (!(await reference.get()).exists) throw new Error(`"${name}" is not published.`);
      await reference.delete();
      return `Removed ${name} for ${airlineId}`;
    }
    await reference.set({
      airlineId,
      ownerId: null,
      isPublished: true,
      name,
      installed: '',
      latest: latest || null,
      storeId: storeId || null,
      notes,
      archived: false,
      updatedAt: Date.now(),
    });
    return `Published ${name} for ${airlineId}`;
  },
});
