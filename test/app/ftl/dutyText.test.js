import { getStatusPillProps } from '../../../app/ftl/dutyText.js';

test.each([
  ['acclimatisation', 'help-circle'],
  ['minimumRest', 'help-circle'],
  ['flight12CalendarMonths', 'checkmark-circle'],
])('a green margin with %s not checked has the icon %s', (rule, icon) => {
  const result = { status: 'green', notChecked: [{ rule }] };

  expect(getStatusPillProps(result)).toEqual({ tone: 'success', icon });
});
