import { useDispatch } from 'react-redux';
import { findJoinableDuty } from '../../../domain/ftl/evaluateDuty.js';
import { hasSectors } from '../../../domain/ftl/sectors.js';
import { showDuty } from '../../../store/ftl/dutyThunks.js';
import { DUTY_TYPE_LABELS } from '../dutyText.js';
import { useEditDuty } from '../useEditDuty.js';
import { FindingBanner } from './FindingBanner.js';

/** The findings of the shown duty, and what it does to later ones. The result card shows its FDP. */
export function DutyFindings({ evaluation }) {
  const { duty, findings, laterFindings } = evaluation;
  const dispatch = useDispatch();
  const editDuty = useEditDuty(duty);
  const joinableDuty = findJoinableDuty(evaluation);

  const listActions = ({ rule }) =>
    rule === 'minimumRest' && joinableDuty && hasSectors(duty)
      ? [
          {
            label: `Join with the ${DUTY_TYPE_LABELS[joinableDuty.type].toLowerCase()} before it`,
            onPress: () => editDuty({ joinsPrevious: true }),
          },
        ]
      : [];

  return (
    <>
      {findings
        .filter(({ rule }) => rule !== 'fdp')
        .map((finding) => (
          <FindingBanner
            key={finding.rule}
            isShownDuty
            finding={finding}
            result={evaluation}
            actions={listActions(finding)}
          />
        ))}
      {laterFindings.map(({ finding, result, isCausedByDelay }) => (
        <FindingBanner
          key={`${result.duty.id} ${finding.rule}`}
          finding={finding}
          result={result}
          note={isCausedByDelay && 'After this delay'}
          actions={[{ label: 'Open that duty', onPress: () => dispatch(showDuty(result.duty.id)) }]}
        />
      ))}
    </>
  );
}
