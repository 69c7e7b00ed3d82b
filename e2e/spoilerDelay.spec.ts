import { expect, test } from './support/fixtures';

const ALGERIA_ID = 38;
const MATCH_ID = 69;
const DELAY_SECONDS = 30;
const AFTER_DELAY = { timeout: 2 * DELAY_SECONDS * 1000 };

test('a goal reaches the push and every open view, and none before the delay', async ({
  openApp,
  page,
  stack,
}) => {
  test.slow();
  await openApp({
    teamId: ALGERIA_ID,
    settings: { notifyGoals: true, spoilerDelaySeconds: DELAY_SECONDS },
  });
  const liveBar = page.getByRole('button', { name: /^Live bar: Algeria/ });
  const scoreboard = page.getByTestId('scoreboard');
  await liveBar.click(AFTER_DELAY);
  await expect(scoreboard).toContainText('0 – 0', AFTER_DELAY);

  const scoredAtMs = Date.now();
  await stack.control.appendGoal({ matchId: MATCH_ID });
  const sightings = [
    expect.poll(() => stack.control.listPushMessages(), AFTER_DELAY).toHaveLength(1),
    expect(page.getByTestId('alert-banner')).toContainText('Algeria 1–0 Austria', AFTER_DELAY),
    expect(scoreboard).toContainText('1 – 0', AFTER_DELAY),
    expect(liveBar).toHaveAccessibleName(/Algeria 1, Austria 0/, AFTER_DELAY),
  ];
  await Promise.race(sightings);
  const firstSightingMs = Date.now() - scoredAtMs;
  await Promise.all(sightings);

  // A lower bound: a slow machine cannot fail it.
  expect(firstSightingMs).toBeGreaterThanOrEqual(DELAY_SECONDS * 1000);
});
