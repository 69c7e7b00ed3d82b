import { listClockTickRenders } from '@/tests/support/listClockTickRenders';

it("renders only that match's row and the live bar on a clock tick", async () => {
  expect(await listClockTickRenders(69)).toEqual([69, 69]);
});
