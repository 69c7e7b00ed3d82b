import { addArticle, formatPossessive } from '@/constants/strings/teamNames';

it.each([
  ['Netherlands', 'the Netherlands'],
  ['United States', 'the United States'],
  ['Brazil', 'Brazil'],
])('writes %s as "%s" inside a sentence', (teamName, expected) => {
  expect(addArticle(teamName)).toBe(expected);
});

it.each([
  ['Netherlands', 'The Netherlands’'],
  ['Brazil', 'Brazil’s'],
])('writes the possessive of %s as "%s"', (teamName, expected) => {
  expect(formatPossessive(teamName)).toBe(expected);
});
