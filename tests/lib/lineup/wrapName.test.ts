import { wrapName } from '@/lib/lineup/wrapName';

it.each([
  ['Bruno Fernandes', 'Bruno\nFernandes'],
  ['Fernandez-Pardo', 'Fernandez-\nPardo'],
  ['J. L. Rodríguez', 'J. L.\nRodríguez'],
  ['Kanaanizadegan', 'Kanaani-\nzadegan'],
  ['Schlotterbeck', 'Schlot-\nterbeck'],
  ['Tchouaméni', 'Tchoua-\nméni'],
])('breaks %j as %j', (name, expected) => {
  expect(wrapName(name)).toBe(expected);
});

it('keeps a name of one syllable on one line', () => {
  expect(wrapName('Schmidt')).toBe('Schmidt');
});
