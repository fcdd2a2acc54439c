name: Priya Natarajan
email: priya.natarajan@example.com
linked_at: 38d 17:00
session: { in_days: 1, time: "17:00", interval_weeks: 1 }
assignments:
  - template: After a hard conversation
    at: 6d 18:00
    responses:
      - at: 3d 21:00
        conversation: Told my mother that we are not coming for the whole two weeks.
        boundary_outcome: Mostly
        emotions: [Guilty, Proud]
        mood: 6
  - template: Open journal
    at: 27d 18:00
    request: { recurrence: weekly, intervalWeeks: 1, timeOfDay: "20:30" }
    responses:
      - at: 26d 21:10
        entry: I said yes to three things this week that I meant to say no to. I heard myself doing it, which is new.
        emotions: [Frustrated, Tired]
        mood: 5
      - at: 19d 20:50
        entry: Appa’s scan came back clear. I cried in the parking garage and then went to a budget meeting.
        emotions: [Relieved, Overwhelmed]
        mood: 7
      - { at: 11d 22:00, entry: Not much to say. Busy. I think I am using busy as a place to hide., emotions: [Numb], mood: 6 }
      - at: 2d 20:35
        entry: >-
          Took Saturday morning for myself and nothing fell apart. I went to the pottery studio for the first time since
          spring and made a very lopsided bowl. I kept waiting for the phone to ring, and when it didn’t I was almost
          disappointed. Worth talking about, maybe.
        emotions: [Calm, Guilty]
        mood: 7
