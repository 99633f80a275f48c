import * as fc from 'fast-check';
import { areLabelsOverlapping, layOutTimeline } from '../../../domain/ftl/layOutTimeline.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { parseTime } from '../../fixtures/ftlDuties.js';

const RANGE = {
  startAt: parseTime('17:15', 330),
  endAt: parseTime('06:15+1', 330),
  zone: 330,
};
const LABELS = ['Limit', 'Ext', 'Split', 'CD'];

test('places ticks on whole hours of the displayed zone', () => {
  const { tickInstants } = layOutTimeline({ ...RANGE, width: 330, markers: [] });

  expect(tickInstants.map((instant) => formatClockTime(instant, 330))).toEqual([
    '18:00',
    '21:00',
    '00:00',
    '03:00',
    '06:00',
  ]);
});

test('marker labels never overlap', () => {
  const instantsArbitrary = fc.tuple(
    ...LABELS.map(() => fc.integer({ min: RANGE.startAt, max: RANGE.endAt })),
  );

  fc.assert(
    fc.property(instantsArbitrary, fc.integer({ min: 240, max: 800 }), (instants, width) => {
      const { markers } = layOutTimeline({
        ...RANGE,
        width,
        markers: LABELS.map((label, index) => ({ label, instant: instants[index] })),
      });
      expect(
        markers.slice(1).filter((marker, index) => areLabelsOverlapping(marker, markers[index])),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});
