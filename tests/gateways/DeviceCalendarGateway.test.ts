import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { DeviceCalendarGateway } from '@/gateways/calendar/DeviceCalendarGateway';

jest.mock('expo-calendar', () => ({
  AlarmMethod: { ALERT: 'alert' },
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const gateway = new DeviceCalendarGateway();
const details = {
  title: 'Brazil v Japan',
  location: 'Houston Stadium, Houston',
  notes: '[pennant-match-76]',
  startMs: Date.parse('2026-06-29T17:00:00Z'),
  endMs: Date.parse('2026-06-29T19:00:00Z'),
};
const event = { ...details, id: 'event-1' };

function createNativeEvent(fields = {}) {
  return {
    id: event.id,
    title: details.title,
    location: details.location,
    notes: details.notes,
    startDate: '2026-06-29T17:00:00.000Z',
    endDate: '2026-06-29T19:00:00.000Z',
    update: jest.fn(),
    delete: jest.fn(),
    ...fields,
  };
}

function createNativeCalendar(fields = {}, events: unknown[] = []) {
  return {
    allowsModifications: true,
    listEvents: jest.fn().mockResolvedValue(events),
    createEvent: jest.fn().mockResolvedValue(createNativeEvent()),
    ...fields,
  };
}

/** On iOS the first calendar is the default. Android has none, and the library throws. */
function installCalendars(...calendars: unknown[]) {
  jest.mocked(Calendar.getCalendars).mockResolvedValue(calendars as never);
  jest.mocked(Calendar.getDefaultCalendarSync).mockImplementation(() => {
    if (Platform.OS === 'android') throw new Error('getDefaultCalendar is not available');
    return calendars[0] as never;
  });
}

beforeEach(() => installCalendars());

describe('DeviceCalendarGateway', () => {
  it.each([true, false])('requests full access and returns granted: %s', async (granted) => {
    jest.mocked(Calendar.requestCalendarPermissions).mockResolvedValue({ granted } as never);

    expect(await gateway.requestPermission()).toBe(granted);
    expect(Calendar.requestCalendarPermissions).toHaveBeenLastCalledWith();
  });

  it.each([true, false])('reads the permission as granted: %s', async (granted) => {
    jest.mocked(Calendar.getCalendarPermissions).mockResolvedValue({ granted } as never);

    expect(await gateway.hasPermission()).toBe(granted);
  });

  it('asks only for event calendars, which need no reminders permission', async () => {
    await gateway.listEvents(details);

    expect(Calendar.getCalendars).toHaveBeenLastCalledWith('event');
  });

  it('lists the events of writable calendars only', async () => {
    installCalendars(
      createNativeCalendar({}, [createNativeEvent()]),
      createNativeCalendar({ allowsModifications: false }, [createNativeEvent({ id: 'holiday' })]),
    );

    expect(await gateway.listEvents(details)).toEqual([event]);
  });

  it('reads null text fields as empty', async () => {
    const nativeEvent = createNativeEvent({ title: null, location: null, notes: null });
    installCalendars(createNativeCalendar({}, [nativeEvent]));

    expect(await gateway.listEvents(details)).toMatchObject([
      { title: '', location: '', notes: '' },
    ]);
  });

  it('creates an event with a time zone and an alarm before its start', async () => {
    const calendar = createNativeCalendar();
    installCalendars(calendar);

    expect(await gateway.createEvent(details, 15)).toBe(event.id);
    expect(calendar.createEvent).toHaveBeenCalledWith({
      title: details.title,
      location: details.location,
      notes: details.notes,
      startDate: new Date(details.startMs),
      endDate: new Date(details.endMs),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      alarms: [{ relativeOffset: -15, method: 'alert' }],
    });
  });

  it('updates an event without replacing its alarms', async () => {
    const nativeEvent = createNativeEvent();
    installCalendars(createNativeCalendar({}, [nativeEvent]));

    await gateway.updateEvent(event, { ...details, startMs: 0 });

    const [changes] = nativeEvent.update.mock.calls[0];
    expect(changes.startDate).toEqual(new Date(0));
    expect(changes).not.toHaveProperty('alarms');
  });

  it('deletes only the event with the given id', async () => {
    const nativeEvents = [createNativeEvent({ id: 'dentist' }), createNativeEvent()];
    installCalendars(createNativeCalendar({}, nativeEvents));

    await gateway.deleteEvent(event);

    expect(nativeEvents.map((nativeEvent) => nativeEvent.delete.mock.calls.length)).toEqual([0, 1]);
  });

  it('ignores the deletion of an event that no longer exists', async () => {
    await expect(gateway.deleteEvent(event)).resolves.toBeUndefined();
  });

  if (Platform.OS === 'ios') {
    it('creates events in the default calendar on iOS', async () => {
      const defaultCalendar = createNativeCalendar();
      installCalendars(defaultCalendar, createNativeCalendar({ isPrimary: true }));

      await gateway.createEvent(details, 15);

      expect(defaultCalendar.createEvent).toHaveBeenCalled();
    });
  }

  if (Platform.OS === 'android') {
    it.each([
      ['the primary calendar', [{}, { isPrimary: true }]],
      ['a writable calendar', [{ isPrimary: true, allowsModifications: false }, {}]],
      ['a visible calendar', [{ isPrimary: true, isVisible: false }, { isVisible: true }]],
    ])('creates events in %s on Android', async (_, calendarFields) => {
      const calendars = calendarFields.map((fields) => createNativeCalendar(fields));
      installCalendars(...calendars);

      await gateway.createEvent(details, 15);

      expect(calendars.map(({ createEvent }) => createEvent.mock.calls.length)).toEqual([0, 1]);
    });

    it('rejects when Android has no writable calendar', async () => {
      await expect(gateway.createEvent(details, 15)).rejects.toThrow('no visible calendar');
    });
  }
});
