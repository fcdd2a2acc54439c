function buildClient(linkId, displayName, clientTimeZone) {
  return {
    linkId,
    displayName,
    clientTimeZone,
    chatChannelId: `channel-${linkId}`,
    section: 'all',
    nextSessionAt: null,
    unreadMessageCount: 0,
    openHelpRequestCount: 0,
    responseCountSinceLastSession: 0,
  };
}

export const MAYA = buildClient('link-maya', 'Maya Okafor', 'America/Chicago');
export const RENE = buildClient('link-rene', 'René Sato', 'Asia/Tokyo');

export function buildAssignment(overrides) {
  return {
    id: 'assignment-1',
    linkId: MAYA.linkId,
    idempotencyKey: 'key-1',
    title: 'Daily mood check-in',
    category: 'emotion_tracking',
    recurrence: 'daily',
    intervalWeeks: null,
    timeOfDay: '20:00',
    startDate: '2027-01-11',
    endDate: null,
    note: '',
    status: 'active',
    pausedSince: null,
    responseCount: 1,
    dueSlotCount: 3,
    recentSlots: [
      { dueDate: '2027-01-11', status: 'completed' },
      { dueDate: '2027-01-12', status: 'missed' },
      { dueDate: '2027-01-13', status: 'due' },
    ],
    createdAt: '2027-01-11T15:00:00Z',
    ...overrides,
  };
}

/** Starts the clock at Wednesday, January 13, 2027, 1:00 PM in New York. In Tokyo it is already January 14. */
export function installClock() {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true, now: new Date('2027-01-13T18:00:00Z') }));
  afterEach(() => jest.useRealTimers());
}
