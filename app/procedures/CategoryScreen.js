import { HandbookScreen } from '../../components/HandbookScreen.js';
import { ProcedureList } from './ProcedureList.js';

export function CategoryScreen({ route }) {
  const { tabId, category } = route.params;
  return (
    <HandbookScreen title={category}>
      <ProcedureList tabId={tabId} category={category} />
    </HandbookScreen>
  );
}
