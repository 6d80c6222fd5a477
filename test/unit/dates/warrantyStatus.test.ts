import { getWarrantyProgress, getWarrantyStatus } from '../../../src/domain/warranty';

// The 60 days after 2027-03-01 include the clock changes of America, Europe and Australia.
test.each([
  [null, 'None'],
  ['2027-02-28', 'Expired'],
  ['2027-03-01', 'Expires today'],
  ['2027-03-02', 'Expires in 1 day'],
  ['2027-04-30', 'Expires in 60 days'],
  ['2027-05-01', 'Active'],
])('on 2027-03-01 the expiry %s is labelled "%s"', (expiry, label) => {
  expect(getWarrantyStatus(expiry, '2027-03-01').label).toBe(label);
});

test.each([
  ['2026-12-01', 0],
  ['2027-01-06', 0.5],
  ['2027-02-01', 1],
])('on %s a warranty from January 1 to 11 has progress %d', (today, expected) => {
  expect(getWarrantyProgress('2027-01-01', '2027-01-11', today)).toBe(expected);
});
