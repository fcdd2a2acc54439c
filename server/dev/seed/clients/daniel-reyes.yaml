name: Daniel Reyes
email: daniel.reyes@example.com
linked_at: 44d 16:20
session: { in_days: 0, time: "15:30", interval_weeks: 1 }
assignments:
  - template: PHQ-9
    at: 42d 16:30
    request: { recurrence: weekly, intervalWeeks: 2, timeOfDay: "18:00" }
    responses:
      - { at: 42d 18:15, item_scores: [2, 2, 1, 2, 1, 2, 1, 1, 0] }
      - { at: 28d 18:40, item_scores: [2, 1, 1, 2, 1, 2, 1, 0, 0] }
      - { at: 14d 19:00, item_scores: [2, 2, 2, 2, 1, 2, 2, 0, 0] }
  - template: Daily mood check-in
    at: 14d 16:35
    request: { recurrence: daily, timeOfDay: "21:00" }
    responses:
      - { at: 14d 21:30, mood: 6, emotions: [Calm], reflection: Good talk today. }
      - { at: 13d 22:10, mood: 5, emotions: [Tired] }
      - { at: 12d 21:45, mood: 6, emotions: [Connected], reflection: Had the kids for dinner. Burned the rice. }
      - { at: 10d 22:20, mood: 5, emotions: [Lonely], reflection: The apartment is too quiet after drop-off. }
      - { at: 9d 21:15, mood: 5, emotions: [Numb] }
      - at: 8d 22:00
        mood: 5
        emotions: [Sad, Guilty]
        reflection: Lucia asked when I am coming home.
        need_help: I don’t know how to answer her without making it worse.
        addressed_at: 7d 16:25
      - { at: 6d 22:05, mood: 5, emotions: [Sad], reflection: "Talked to Lucia like we planned. Hard, but okay." }
      - { at: 5d 22:30, mood: 4, emotions: [Tired, Numb] }
      - { at: 3d 21:50, mood: 3, emotions: [Angry, Hurt], reflection: Letter from the lawyer. Didn’t eat much. }
      - { at: 1d 22:15, mood: 4, emotions: [Lonely, Tired], reflection: Skipped soccer. Watched TV until two. }
  - template: Before our session
    at: 1d 09:00
    responses:
      - at: 125m
        is_seen: false
        since_last_session: The mediation date is set. I have been avoiding my brother’s calls.
        priority: How to get through the weekends when I don’t have the kids.
        session_preference: Making a plan
        mood: 4
messages:
  - { at: 8d 09:10, sender: client, text: Might be five minutes late this week. School pickup. }
  - { at: 8d 09:42, sender: practitioner, text: No problem at all. Drive safely. }
