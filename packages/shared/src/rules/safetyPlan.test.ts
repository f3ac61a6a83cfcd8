import { findCountry } from '../countries';
import { formatSafetyPlan } from './safetyPlan';

test('the text lists filled parts in plan order, then the crisis numbers', () => {
  const items = [
    { section: 'peopleToTell', text: 'Ruth', phone: '555 0142' },
    { section: 'warningSigns', text: 'Not eating', phone: null },
  ];

  expect(formatSafetyPlan(items, findCountry('GB')).split('\n\n')).toEqual([
    'My safety plan',
    'My warning signs\n- Not eating',
    'People I can tell\n- Ruth, 555 0142',
    'At any point\n- Samaritans, 116 123\n- Emergency services, 999',
  ]);
});
