import { act } from '@testing-library/react-native';

import { FakePushGateway } from '@/dev/fakes/FakePushGateway';
import type { PushMessage } from '@/lib/alerts/pushMessage';

import { advanceTime, renderApp } from './renderApp';
import { TEAM_IDS } from './teamIds';

export const GOAL_MESSAGE: PushMessage = {
  title: 'Goal! Algeria 1–0 Austria',
  body: "Riyad Mahrez 27' for Algeria",
  data: { eventId: 'goal-1', matchId: 69, type: 'GOAL' },
};

export const CORRECTION_MESSAGE: PushMessage = {
  title: 'No goal: Algeria 0–0 Austria',
  body: "Disallowed after video review: Riyad Mahrez 27' for Algeria",
  data: { eventId: 'correction-1', matchId: 69, type: 'CORRECTION' },
};

/** Starts the app as an Algeria fan who has granted the permission and turned goal alerts on. */
export function renderAppWithAlerts(options: Parameters<typeof renderApp>[0] = {}) {
  const push = options.gateways?.push ?? new FakePushGateway();
  push.isPermissionGranted = true;
  return renderApp({
    teamId: TEAM_IDS.algeria,
    settings: { notifyGoals: true },
    ...options,
    gateways: { push },
  });
}

export async function emitMessages(push: FakePushGateway, ...messages: PushMessage[]) {
  act(() => messages.forEach((message) => push.emitMessage(message)));
  await advanceTime();
}
