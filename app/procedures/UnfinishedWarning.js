import { shallowEqual, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { selectActiveProcedures } from '../../store/checklist/progressSelectors.js';

/** Names the active procedures in a question whose answer would clear them. */
export function UnfinishedWarning() {
  const procedures = useSelector(selectActiveProcedures, shallowEqual);
  if (procedures.length === 0) return null;
  return <Banner title="Not complete" message={procedures.map(({ title }) => title).join('\n')} />;
}
