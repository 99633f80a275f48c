import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Divider } from '../../../components/Divider.js';
import { IconButton } from '../../../components/IconButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { removeHold } from '../../../store/holdover/holdoverThunks.js';
import { formatHold } from '../holdoverTexts.js';

function HoldsSheet({ timer, onClose }) {
  const dispatch = useDispatch();

  // The sheet would cover the Undo.
  function handleRemove(holdIndex) {
    onClose();
    dispatch(removeHold(holdIndex));
  }

  return (
    <Sheet title="Holds" onClose={onClose}>
      <SheetRows>
        {timer.holds.map((holdAt, index) => (
          <ListRow
            key={index}
            icon="flag"
            title={`Hold ${index + 1}`}
            subtitle={formatHold(timer, holdAt)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Remove hold ${index + 1}`}
                onPress={() => handleRemove(index)}
              />
            }
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}

/** One row for any number of holds, so that they never push the inputs off the screen. */
export function LatestHold({ timer }) {
  const holdsSheet = useSheet();

  return (
    <>
      <Divider />
      <ListRow
        accessibilityHint="Lists all holds"
        title={`Hold ${timer.holds.length}`}
        value={formatHold(timer, timer.holds.at(-1))}
        valueColor="textSecondary"
        onPress={holdsSheet.open}
        style={styles.row}
      />
      {holdsSheet.isOpen && <HoldsSheet timer={timer} onClose={holdsSheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE },
});
