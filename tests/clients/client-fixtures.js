export const LINK_ID = 'link-1';

export function buildClient(fields) {
  return {
    linkId: LINK_ID,
    displayName: 'Maya Okafor',
    chatChannelId: 'channel-1',
    clientTimeZone: 'America/New_York',
    section: 'all',
    lastActivityAt: null,
    nextSessionAt: null,
    unreadMessageCount: 0,
    responseCountSinceLastSession: 0,
    averageMood: null,
    moodTrend: null,
    openHelpRequestCount: 0,
    hasSelfHarmRequest: false,
    daysWithoutCheckIn: null,
    ...fields,
  };
}

export function buildLink(fields) {
  return {
    id: LINK_ID,
    status: 'active',
    displayName: 'Maya Okafor',
    email: 'maya@example.com',
    chatChannelId: 'channel-1',
    clientTimeZone: 'America/New_York',
    messagingEnabled: true,
    nextSessionAt: null,
    sessionIntervalWeeks: null,
    unreadMessageCount: 0,
    unseenResponseCount: 0,
    openHelpRequestCount: 0,
    ...fields,
  };
}

/** `values` are the moods from Monday, January 4, 2027. */
export function buildDailyMoods(values) {
  return values.map((value, index) => ({ date: new Date(Date.UTC(2027, 0, 4 + index)).toJSON().slice(0, 10), value }));
}

export function buildOverview(fields) {
  return {
    startDate: '2027-01-04',
    endDate: '2027-01-10',
    today: '2027-01-10',
    averageMood: null,
    previousAverageMood: null,
    dailyMoods: buildDailyMoods(Array(7).fill(null)),
    dueSlotCount: 0,
    openSlotCount: 0,
    responseCount: 0,
    completionPercent: null,
    previousCompletionPercent: null,
    emotions: [],
    journalExcerpts: [],
    helpRequests: [],
    todayResponses: [],
    measures: [],
    ...fields,
  };
}

export function buildResponse(fields) {
  return {
    id: 'response-1',
    linkId: LINK_ID,
    title: 'Daily mood check-in',
    category: 'emotion_tracking',
    entryDate: '2027-01-07',
    submittedAt: '2027-01-08T02:12:00Z',
    answers: {},
    moodValue: null,
    emotions: [],
    excerpt: null,
    score: null,
    seenByPractitioner: true,
    hasOpenHelpRequest: false,
    clientName: 'Maya Okafor',
    instructions: null,
    prompts: [],
    helpRequests: [],
    ...fields,
  };
}

export function buildHelpRequest(fields) {
  return {
    id: 'request-1',
    linkId: LINK_ID,
    responseId: 'response-1',
    kind: 'need_help',
    text: 'Can we practice what to say?',
    title: 'Daily mood check-in',
    entryDate: '2027-01-07',
    createdAt: '2027-01-08T02:12:00Z',
    addressedAt: null,
    ...fields,
  };
}
