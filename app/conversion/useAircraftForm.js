import { useFormik } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';
import { isAircraftNamed, splitList } from '../../domain/conversion/createDraft.js';

const createSchema = (hasFleet) =>
  object({
    aircraftType: string().trim().required('Enter the aircraft type.'),
    qrhVersion: string().trim().required('Enter the revision, such as 1.'),
    msns: string().test(
      'msns',
      'Enter a serial number, such as 1234.',
      (text = '') => hasFleet || splitList(text).length > 0,
    ),
    registrations: string().test(
      'registrations',
      'Enter one registration for each MSN, or none.',
      (text = '', { parent: { msns = '' } }) =>
        [0, splitList(msns).length].includes(splitList(text).length),
    ),
  });

function parseDetails({ aircraftType, qrhVersion, msns, registrations }) {
  const aircraft = splitList(msns).map((msn, index) => ({
    msn,
    registration: splitList(registrations)[index],
  }));
  return { aircraftType, qrhVersion, aircraft };
}

/** `details` is the argument for nameAircraft, or null while the user has to fill in `form`. */
export function useAircraftForm({ draft, suggestedAircraftType, savedReview }) {
  const { handbook, fleet } = draft;
  const [details, setDetails] = useState(isAircraftNamed(draft) ? {} : null);
  const form = useFormik({
    initialValues: savedReview.aircraftValues ?? {
      aircraftType: handbook.aircraftType || suggestedAircraftType,
      qrhVersion: handbook.qrhVersion ?? '',
      msns: '',
      registrations: '',
    },
    validationSchema: createSchema(fleet.length > 0),
    onSubmit: async (values) => setDetails(parseDetails(values)),
  });
  return { form, details, reopenForm: () => setDetails(null) };
}
