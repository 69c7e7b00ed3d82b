import { FORMATIONS } from '@/constants/formations';
import { calculateSlotLayouts, getRowSizes } from '@/lib/lineup/pitchLayout';

const ROUNDING = 1e-9;

describe.each(FORMATIONS)('formation %s', (formation) => {
  const rowSizes = getRowSizes(formation);
  const layouts = calculateSlotLayouts(rowSizes);

  it('has a goalkeeper and the rows of its name', () => {
    expect(rowSizes.join('-')).toBe(`1-${formation}`);
  });

  it('keeps every slot between the touchlines', () => {
    expect(
      layouts.filter(({ x, width }) => Math.abs(x - 0.5) + width / 2 > 0.5 + ROUNDING),
    ).toEqual([]);
  });

  it('has no overlapping slots', () => {
    const minRowDistance = 0.8 / rowSizes.length;

    const overlaps = layouts.filter((first, index) =>
      layouts
        .slice(index + 1)
        .some(
          (second) =>
            Math.abs(first.y - second.y) < minRowDistance &&
            Math.abs(first.x - second.x) < (first.width + second.width) / 2 - ROUNDING,
        ),
    );

    expect(overlaps).toEqual([]);
  });
});
