// Each takes the `review` of useReview, whose `carriers` are the other airlines in the roster.
import { useState } from 'react';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { SheetRow } from '../../../components/SheetRow.js';
import { ToggleRow } from '../../../components/Toggle.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { QuestionCard } from './QuestionCard.js';

/** The prefixes with the answer `isPositioning`, which is null for none. */
export const listCarriers = ({ carriers }, isPositioning) =>
  carriers.filter((item) => item.isPositioning === isPositioning).map(({ carrier }) => carrier);

function CarriersSheet({ review, onClose }) {
  const [positioningCarriers, setPositioningCarriers] = useState(listCarriers(review, true));

  function submitCarriers() {
    onClose();
    review.defineCarriers(positioningCarriers);
  }

  function renderCarrier({ carrier, sectorCount }) {
    const isPositioning = positioningCarriers.includes(carrier);
    const otherCarriers = positioningCarriers.filter((other) => other !== carrier);
    return (
      <ToggleRow
        key={carrier}
        title={carrier}
        subtitle={formatCount(sectorCount, 'flight')}
        value="Positioning"
        valueColor={isPositioning ? 'primary' : 'textSecondary'}
        isOn={isPositioning}
        onChange={(isOn) =>
          setPositioningCarriers(isOn ? [...otherCarriers, carrier] : otherCarriers)
        }
      />
    );
  }

  return (
    <Sheet
      title="Other airlines’ flights"
      footer={<Button label="Done" onPress={submitCarriers} />}
      onClose={onClose}
    >
      <AppText color="textSecondary">Remembered for every flight number with that prefix.</AppText>
      <SheetRows>{review.carriers.map(renderCarrier)}</SheetRows>
    </Sheet>
  );
}

export function CarrierQuestion({ review }) {
  const sheet = useSheet();
  const unansweredCarriers = listCarriers(review, null);
  const markAllPositioning = () =>
    review.defineCarriers([...listCarriers(review, true), ...unansweredCarriers]);

  return (
    <QuestionCard
      title={`Are you a passenger on ${unansweredCarriers.join(', ')}?`}
      message="Until you answer, these flights count as operated sectors."
      answers={[
        { label: 'Yes, always', onPress: markAllPositioning },
        { label: 'Not on all', onPress: sheet.open },
      ]}
    >
      {sheet.isOpen && <CarriersSheet review={review} onClose={sheet.close} />}
    </QuestionCard>
  );
}

export function CarriersRow({ review }) {
  return (
    <SheetRow
      title="Positioning with"
      value={listCarriers(review, true).join(', ') || 'No airline'}
      renderSheet={(onClose) => <CarriersSheet review={review} onClose={onClose} />}
    />
  );
}
