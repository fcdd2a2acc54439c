name: Aisha Brennan
email: aisha.brennan@example.com
linked_at: 60d 11:00
session: { in_days: 2, time: "11:00", interval_weeks: 1 }
assignments:
  - template: GAD-7
    at: 56d 12:00
    request: { recurrence: weekly, intervalWeeks: 2, timeOfDay: "09:00" }
    responses:
      - { at: 56d 13:10, item_scores: [3, 3, 2, 2, 2, 2, 2] }
      - { at: 42d 09:20, item_scores: [2, 2, 2, 2, 1, 2, 2] }
      - { at: 28d 09:05, item_scores: [2, 2, 1, 2, 1, 1, 1] }
      - { at: 14d 09:30, item_scores: [1, 1, 1, 1, 1, 1, 1] }
  - template: Gratitude journal
    at: 12d 12:00
    request: { recurrence: daily, timeOfDay: "19:00" }
    responses:
      - { at: 12d 19:10, grateful_for: "The night nurse who swapped shifts with me. Toast.", mood: 7 }
      - { at: 11d 19:30, grateful_for: A patient remembered my name., mood: 7 }
      - { at: 10d 20:00, grateful_for: Sean did the school run without being asked., mood: 6 }
      - { at: 8d 19:05, grateful_for: "Clean sheets, a library hold coming in, no alarm.", mood: 8 }
      - { at: 6d 19:20, grateful_for: Found a parking spot on the first try., mood: 7 }
      - at: 5d 19:45
        grateful_for: I checked the stove once and left. Just once.
        why_it_matters: I would have been late, and angry with myself all morning.
        mood: 8
      - { at: 4d 19:15, grateful_for: Soup from my neighbor., mood: 6 }
      - { at: 3d 19:40, grateful_for: Niamh read me a whole chapter by herself., mood: 7 }
      - { at: 2d 19:00, grateful_for: Rain on a day when I had nowhere to be., mood: 7 }
      - { at: 1d 19:15, grateful_for: Pancakes. Everyone at the table at the same time., mood: 7 }
  - template: Worry outcomes
    at: 19d 12:00
    responses:
      - at: 17d 14:30
        prediction: That I had charted the wrong dose and someone would be harmed overnight.
        time_spent: A few hours
        outcome: "No"
        actual_events: The chart was right. I did not call the ward to check, which was the hard part.
        learning: The feeling of certainty is not information.
messages:
  - { at: 5d 19:50, sender: client, text: ONE stove check today. Had to tell someone who would get it. }
  - { at: 4d 08:35, sender: practitioner, text: I do get it. That took real nerve. Well done. }
