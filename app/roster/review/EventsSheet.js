import { useState } from 'react';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { formatDatePeriod } from '../../ftl/dutyText.js';
import { CodeOptions } from './CodeSheet.js';
import { groupIntoSections } from './groupIntoSections.js';

const PAGE_ROW_COUNT = 30;

export const groupByTitle = (events) =>
  groupIntoSections(events, ({ title }) => title || 'No title');

/** "Tue 12 Jan and 2 more" */
export const formatEventDates = (events) =>
  `${formatDatePeriod(events[0])}${events.length > 1 ? ` and ${events.length - 1} more` : ''}`;

/** Lists unread `events`, or days off with the `type` "off". One that is a duty can be given its meaning. */
export function EventsSheet({ title, events, type, review, onClose }) {
  const [code, setCode] = useState(null);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const groups = groupByTitle(events);

  function renderGroup({ key, data }) {
    const activityCode = type ? key : data[0].failure.activityCode;
    return (
      <ListRow
        key={key}
        title={key}
        subtitle={formatEventDates(data)}
        onPress={activityCode ? () => setCode(activityCode) : undefined}
      />
    );
  }

  return (
    <Sheet title={code ? `What is ${code}?` : title} onClose={onClose}>
      {code ? (
        <CodeOptions code={code} type={type} review={review} onClose={onClose} />
      ) : (
        <>
          <AppText color="textSecondary">These are not saved. Tap one that is a duty.</AppText>
          <SheetRows>{groups.slice(0, rowCount).map(renderGroup)}</SheetRows>
          {groups.length > rowCount && (
            <Button
              label="Show more"
              variant="plain"
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
