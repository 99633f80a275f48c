import { AppText } from '../../components/AppText.js';
import { ListRow } from '../../components/ListRow.js';
import { SheetRows } from '../../components/RowGroup.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SelectRow } from '../../components/SelectRow.js';
import { Sheet } from '../../components/Sheet.js';
import { BUILT_IN_TABS } from '../../constants/tabs.js';
import { convertToSteps, editLine, editTitles } from '../../domain/conversion/editRows.js';
import { getDocumentTab, getFullText } from '../../domain/conversion/rows.js';
import { DOCUMENT_TABS, EMERGENCY_BUTTONS } from '../../domain/conversion/workbook/columns.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { useSheet } from '../../hooks/useSheet.js';
import { LineSheet } from './LineSheet.js';

const BUTTON_OPTIONS = [
  { value: '', label: 'None' },
  ...EMERGENCY_BUTTONS.map(({ title }) => ({ value: title, label: title })),
];

const listTitleIds = (documents) => documents.map(({ titleRow }) => titleRow.id);
// Joining would change the aircraft to which the lines apply.
const isJoinable = ({ titleRow }) => !titleRow.isOmitted && !titleRow.msns;
const hasType = (document, ...types) => document.rows.some(({ type }) => types.includes(type));

/** Returns the row props of each action that applies, with `getRows` in place of `onPress`. */
function listActions(documents, index, rows) {
  const document = documents[index];
  const { id, category, isOmitted } = document.titleRow;
  const tab = getDocumentTab(document);
  const laterDocuments = documents.slice(index + 1).filter((later) => hasType(later, 'step'));
  const categoryDocuments = documents.filter(({ titleRow }) => titleRow.category === category);
  const omitLabel = isOmitted ? 'Put back' : 'Leave out';
  const omitIcon = isOmitted ? 'add-circle-outline' : 'remove-circle-outline';

  return [
    laterDocuments.some((later) => getDocumentTab(later) !== tab) && {
      icon: 'arrow-down-outline',
      title: `Use ${tab} for the ${formatCount(laterDocuments.length, 'checklist')} below`,
      getRows: () => editTitles(rows, listTitleIds(laterDocuments), { tab }),
    },
    hasType(document, 'text', 'listItem') && {
      icon: 'checkbox-outline',
      title: 'Make every line a step',
      getRows: () => convertToSteps(rows, new Set(document.rows.map((row) => row.id))),
    },
    index > 0 &&
      [documents[index - 1], document].every(isJoinable) && {
        icon: 'arrow-up-outline',
        title: 'Join to the checklist above',
        getRows: () => editLine(rows, id, { type: 'heading' }),
      },
    {
      icon: omitIcon,
      title: `${omitLabel} this checklist`,
      getRows: () => editTitles(rows, [id], { isOmitted: !isOmitted }),
    },
    category &&
      categoryDocuments.length > 1 &&
      categoryDocuments.length < documents.length && {
        icon: omitIcon,
        title: `${omitLabel} its whole category`,
        subtitle: category,
        getRows: () => editTitles(rows, listTitleIds(categoryDocuments), { isOmitted: !isOmitted }),
      },
  ].filter(Boolean);
}

export function DocumentSheet({
  titleId,
  documents,
  rows,
  ranges,
  customTabs,
  onChangeRows,
  onMapColumns,
  onClose,
}) {
  const renameSheet = useSheet();
  const index = documents.findIndex(({ titleRow }) => titleRow.id === titleId);
  const document = documents[index];
  const tab = getDocumentTab(document);
  const range = ranges.find(({ id }) => id === document.rows[0]?.rangeId);
  const tabIds = [
    ...DOCUMENT_TABS.map(({ key }) => key),
    ...customTabs.map(({ id = '' }) => id.toUpperCase()),
  ];
  const tabTitle = BUILT_IN_TABS.find(({ id }) => id === tab)?.title;
  const changeTitle = (changes) => onChangeRows(editTitles(rows, [titleId], changes));

  function runAction(getRows) {
    onClose();
    onChangeRows(getRows());
  }

  return (
    <Sheet title={getFullText(document.titleRow)} onClose={onClose}>
      <AppText variant="label">{tabTitle ? `Tab · ${tabTitle}` : 'Tab'}</AppText>
      <SegmentedControl
        label="Tab"
        options={[...new Set(tabIds)].map((id) => ({ value: id, label: id }))}
        value={tab}
        onChange={(value) => changeTitle({ tab: value })}
      />
      <SheetRows>
        {tab === 'EMR' && (
          <SelectRow
            icon="warning-outline"
            title="Button on EMR"
            options={BUTTON_OPTIONS}
            value={document.titleRow.emergencyButton ?? ''}
            onChange={(emergencyButton) => changeTitle({ tab, emergencyButton })}
          />
        )}
        <ListRow icon="pencil-outline" title="Rename" onPress={renameSheet.open} />
        {range && (
          <ListRow icon="grid-outline" title="Map columns" onPress={() => onMapColumns(range)} />
        )}
        {listActions(documents, index, rows).map(({ getRows, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            trailing={null}
            onPress={() => runAction(getRows)}
          />
        ))}
      </SheetRows>
      {renameSheet.isOpen && (
        <LineSheet
          row={document.titleRow}
          rows={rows}
          onChangeRows={onChangeRows}
          onClose={renameSheet.close}
        />
      )}
    </Sheet>
  );
}
