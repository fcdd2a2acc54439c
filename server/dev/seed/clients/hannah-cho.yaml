# Answered PHQ-9 item 9 above 0; the request was addressed.
name: Hannah Cho
email: hannah.cho@example.com
linked_at: 33d 10:00
session: { in_days: 2, time: "16:00", interval_weeks: 1 }
assignments:
  - template: PHQ-9
    at: 32d 10:00
    request: { recurrence: weekly, intervalWeeks: 2, timeOfDay: "10:00" }
    responses:
      - { at: 32d 10:30, item_scores: [2, 2, 2, 2, 2, 3, 1, 1, 0] }
      - { at: 18d 10:45, item_scores: [2, 3, 2, 2, 2, 3, 2, 1, 1], addressed_at: 18d 12:30 }
      - { at: 4d 10:20, item_scores: [2, 2, 1, 2, 1, 2, 1, 1, 0] }
  - template: Urges and skills diary
    at: 5d 17:00
    request: { recurrence: daily, timeOfDay: "21:00" }
    responses:
      - at: 5d 21:20
        urge_strength: Strong
        urge_outcome: I got through it with a skill
        skills_used: Cold water, then called my roommate. It peaked after about ten minutes.
        emotions: [Ashamed, Overwhelmed]
        mood: 4
      - { at: 4d 21:05, urge_strength: Mild, urge_outcome: It passed by itself, emotions: [Tired], mood: 5 }
      - at: 2d 22:10
        urge_strength: Moderate
        urge_outcome: I got through it with a skill
        skills_used: Opposite action. Went to the party for an hour instead of cancelling.
        emotions: [Anxious, Proud]
        mood: 6
      - { at: 1d 21:15, urge_strength: No urge today, urge_outcome: There was no urge, emotions: [Calm], mood: 6 }
messages:
  - { at: 18d 11:05, sender: practitioner, text: "I saw your answers and would like to talk today. Can I call at noon?" }
  - { at: 18d 11:12, sender: client, text: yes. noon works. i’m safe right now }
  - { at: 18d 12:35, sender: practitioner, text: Thank you for talking with me. Keep the plan we made somewhere close. }
