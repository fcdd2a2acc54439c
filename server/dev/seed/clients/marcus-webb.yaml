# Has not checked in for over a week.
name: Marcus Webb
email: marcus.webb@example.com
linked_at: 24d 12:00
session: { in_days: 4, time: "12:00", interval_weeks: 2 }
assignments:
  - template: Daily mood check-in
    at: 14d 13:00
    request: { recurrence: daily, timeOfDay: "19:30" }
    responses:
      - { at: 14d 19:45, mood: 5, emotions: [Tired], reflection: fine i guess }
      - { at: 13d 20:10, mood: 5, emotions: [Frustrated], reflection: knee acting up again }
      - { at: 11d 21:30, mood: 4, emotions: [Numb] }
      - { at: 8d 22:05, mood: 4, emotions: [Numb, Lonely], reflection: no word on the job }
messages:
  - { at: 2d 10:15, sender: practitioner, text: "Hi Marcus, just checking in. No need to catch up on anything.", is_read: false }
