import { fitFontSize } from '@/lib/cards/fitFontSize';

describe('fitFontSize', () => {
  it('keeps the maximum size for text that fits', () => {
    expect(fitFontSize('Son', 60, 14)).toBe(14);
  });

  it('reduces the size in proportion to the width', () => {
    expect(fitFontSize('Kanaanizadegan', 30, 14)).toBe(fitFontSize('Kanaanizadegan', 60, 14) / 2);
  });

  it('gives accents no width', () => {
    expect(fitFontSize('Hadžiahmetović', 60, 14)).toBe(fitFontSize('Hadziahmetovic', 60, 14));
  });

  it('allows more width for an emoji than for a letter', () => {
    expect(fitFontSize('🔥🔥🔥🔥', 20, 14)).toBeLessThan(fitFontSize('WWWW', 20, 14));
  });
});
