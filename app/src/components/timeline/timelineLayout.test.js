import { computeTimelineLayout } from './timelineLayout';

it.each([
  ['an early box', '2027-03-21', '2027-03-06', 1, 0.25],
  ['a late box', '2027-03-06', '2027-03-11', 0.5, 1],
  ['a box on the run-out date', '2027-03-11', '2027-03-11', 1, 1],
  ['a supply that has run out', '2027-02-20', '2027-03-11', 0, 1],
  ['an overdue box', '2027-03-11', '2027-02-20', 1, 0],
  ['a shortage that is in the past', '2027-02-10', '2027-02-20', 0, 1],
  ['an overdue box and no supply', '2027-02-20', '2027-02-10', 0, 0],
  ['a gap that the marker would hide', '2027-06-01', '2027-06-02', 0.84, 1],
  ['no supply and no scheduled box', '2027-02-20', null, 0, 0],
  ['no scheduled box', '2027-03-11', null, 1, 1],
])('lays out %s', (_description, runOutDate, arrivalDate, runOutFraction, arrivalFraction) => {
  expect(computeTimelineLayout({ today: '2027-03-01', runOutDate, arrivalDate })).toEqual({
    runOutFraction,
    arrivalFraction,
  });
});
