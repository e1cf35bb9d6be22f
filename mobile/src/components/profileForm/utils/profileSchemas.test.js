import { checkBirthDate } from './profileSchemas.js';

const NOW = Date.UTC(2026, 2, 1);

test.each([
  ['1', '3', '2008', '2008-03-01'],
  ['29', '02', '2008', '2008-02-29'],
  ['7 ', '１２', '1990', '1990-12-07'],
  ['2', '3', '2008', 'underage'],
  ['31', '4', '1990', 'invalidDate'],
  ['29', '2', '1999', 'invalidDate'],
  ['12', '25', '1990', 'invalidDate'],
  ['1', '1', '90', 'invalidDate'],
  ['1', '1', '2030', 'invalidDate'],
  ['', '', '', 'invalidDate'],
])('day "%s", month "%s" and year "%s" give %s', (day, month, year, expected) => {
  const { data, error } = checkBirthDate({ day, month, year }, NOW);
  expect(data ?? error.issues[0].params.code).toBe(expected);
});
