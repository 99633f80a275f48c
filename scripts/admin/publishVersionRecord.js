import { boolean, string } from 'yup';
import { MAX_FIELD_LENGTHS } from '../../domain/versions/recordSchema.js';
import { isValidStoreIdText, normalizeStoreId } from '../../domain/versions/storeId.js';
import { airlineIdOption, readAirline, runAdminCommand } from './runAdminCommand.js';

await runAdminCommand({
  usage:
    'npm run admin:publish-version -- --project ID --airline ID --name NAME [--latest VERSION] [--store-id ID] [--notes TEXT] [--remove]',
  options: {
    airline: airlineIdOption,
    name: string().trim().required().max(MAX_FIELD_LENGTHS.name),
    latest: string().trim().max(MAX_FIELD_LENGTHS.latest),
    'store-id': string().test(
      'storeId',
      '${path} must be a store link, an App Store number or a bundle id',
      isValidStoreIdText,
    ),
    notes: string().trim().max(MAX_FIELD_LENGTHS.notes),
    remove: boolean(),
  },

  async run(values, { firestore }) {
    const { airline: airlineId, name, latest, 'store-id': storeId, notes, remove } = values;
    await readAirline(firestore, airlineId);
    // The id depends on the name only, so a device keeps its installed version across publications.
    const reference = firestore
      .collection('versionRecords')
      .doc(`published_${airlineId}_${encodeURIComponent(name.toLowerCase())}`);
    const previousRecord = (await reference.get()).data();

    if (remove) {
      if (!previousRecord) throw new Error(`"${name}" is not published.`);
      await reference.delete();
      return `Removed "${name}" for ${airlineId}`;
    }
    await reference.set({
      airlineId,
      ownerId: null,
      isPublished: true,
      name,
      installed: '',
      latest: (latest ?? previousRecord?.latest) || null,
      storeId: normalizeStoreId(storeId ?? previousRecord?.storeId ?? ''),
      notes: notes ?? previousRecord?.notes ?? '',
      archived: false,
      updatedAt: Date.now(),
    });
    return `${previousRecord ? 'Updated' : 'Published the new record'} "${name}" for ${airlineId}`;
  },
});
