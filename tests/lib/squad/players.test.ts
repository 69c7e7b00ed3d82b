import { getInitials } from '@/lib/squad/players';

it.each([
  ['Virgil van Dijk', 'VD'],
  ['Rodri', 'R'],
  [' Éderson  Silva ', 'ÉS'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
