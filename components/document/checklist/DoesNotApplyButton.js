import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { selectIsItemChecked } from '../../../store/checklist/checklistSelectors.js';
import { requestItemToggle } from '../../../store/checklist/checklistThunks.js';
import { StatusPill } from '../../StatusPill.js';
import { Touchable } from '../../Touchable.js';

export function DoesNotApplyButton({ condition }) {
  const dispatch = useDispatch();
  const isMarked = useSelector((state) => selectIsItemChecked(state, condition.itemId));

  return (
    <Touchable
      role="checkbox"
      aria-label={`Does not apply: ${condition.text}`}
      aria-checked={isMarked}
      onPress={() => dispatch(requestItemToggle(condition.itemId))}
      style={styles.button}
    >
      <StatusPill
        label="Does not apply"
        icon={isMarked ? 'checkmark-circle' : 'ellipse-outline'}
        tone={isMarked ? 'success' : 'neutral'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginLeft: 'auto',
  },
});
