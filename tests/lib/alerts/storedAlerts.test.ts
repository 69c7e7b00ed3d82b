import { appendSeenEventId, MAX_SEEN_EVENT_COUNT } from '@/lib/alerts/storedAlerts';

it('drops the oldest eventId when the list is full', () => {
  const eventIds = Array.from({ length: MAX_SEEN_EVENT_COUNT }, (_, index) => `event-${index}`);

  expect(appendSeenEventId(eventIds, 'newest')).toEqual([...eventIds.slice(1), 'newest']);
});
