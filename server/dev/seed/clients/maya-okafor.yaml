name: Maya Okafor
email: maya.okafor@example.com
time_zone: America/Chicago
linked_at: 72d 10:05
session: { in_days: 0, time: "14:00", interval_weeks: 1 }
assignments:
  - template: PHQ-9
    at: 71d 09:00
    request: { recurrence: weekly, intervalWeeks: 2, timeOfDay: "19:00" }
    ends_at: 1d
    responses:
      - { at: 71d 19:20, item_scores: [2, 3, 2, 3, 2, 2, 2, 1, 0] }
      - { at: 57d 19:05, item_scores: [2, 2, 2, 3, 2, 2, 2, 1, 0] }
      - { at: 43d 20:10, item_scores: [2, 2, 2, 2, 1, 2, 1, 1, 0] }
      - { at: 29d 19:45, item_scores: [2, 2, 2, 2, 1, 2, 2, 1, 0] }
      - { at: 15d 19:30, item_scores: [1, 1, 2, 2, 1, 2, 1, 0, 0] }
      - { at: 1d 19:10, item_scores: [1, 1, 1, 2, 1, 1, 1, 0, 0] }
  - template: Daily mood check-in
    at: 21d 15:00
    request: { recurrence: daily, timeOfDay: "20:00", note: A word or two is plenty on hard days. }
    responses:
      - { at: 21d 21:10, mood: 4, emotions: [Anxious, Tired], reflection: Reread the same email for an hour before sending it. }
      - { at: 20d 21:02, mood: 5, emotions: [Tired], reflection: Quiet day. Worked from home. }
      - { at: 19d 21:40, mood: 4, emotions: [Anxious, Ashamed], reflection: Stayed on mute the whole call. }
      - { at: 18d 21:15, mood: 5, emotions: [Frustrated] }
      - { at: 17d 22:05, mood: 6, emotions: [Relieved], reflection: The presentation got moved. }
      - { at: 15d 21:20, mood: 6, emotions: [Content, Connected], reflection: Cooked jollof with Mum over video. }
      - { at: 14d 21:05, mood: 5, emotions: [Anxious], reflection: Our session stirred things up. }
      - { at: 13d 21:30, mood: 5, emotions: [Tired, Overwhelmed], reflection: "Three deadlines, one of me." }
      - { at: 12d 21:12, mood: 6, emotions: [Proud], reflection: Asked one question in stand-up. Nobody blinked. }
      - { at: 11d 21:48, mood: 5, emotions: [Anxious] }
      - { at: 9d 21:00, mood: 6, emotions: [Calm], reflection: Long walk by the lake. }
      - { at: 8d 21:25, mood: 6, emotions: [Hopeful, Anxious], reflection: "Fine until the Sunday feeling arrived." }
      - { at: 7d 21:08, mood: 7, emotions: [Hopeful, Anxious], reflection: Left our session with an actual plan. }
      - { at: 6d 21:35, mood: 5, emotions: [Anxious, Tired], reflection: Up late rehearsing for the review. }
      - at: 4d 21:12
        mood: 4
        emotions: [Anxious, Tired]
        reflection: Quarterly review with the whole team. I had my notes ready and still could not get a word out.
        need_help: I froze in the team meeting again. Can we practice what to say?
      - { at: 2d 21:05, mood: 8, emotions: [Hopeful, Proud], reflection: Slept through the night. Coffee on the porch. }
      - at: 1d 20:40
        is_seen: false
        mood: 8
        emotions: [Hopeful, Anxious]
        reflection: Walked with my sister and told her about work. It felt lighter once I had said it out loud.
  - template: Thought record
    at: 13d 09:15
    request: { recurrence: daily, timeOfDay: "18:00" }
    paused_at: 10d 08:30
    responses:
      - at: 12d 18:30
        situation: My manager wrote “got a minute?” and nothing else.
        emotions: [Anxious, Afraid]
        automatic_thought: She has finally noticed that I don’t belong here.
        evidence: She does write like that to everyone. My last review was good. I did miss one deadline in the fall.
        balanced_thought: I don’t know what she wants yet, and it is usually something small.
        belief_change: A little less true
  - template: Values check
    at: 14d 15:05
    responses:
      - at: 13d 12:40
        life_area: Work or school
        value: Someone who says what she thinks and makes room for the quiet people.
        barrier: The thought that my voice will shake and that is all anyone will remember.
        next_step: Say one thing in the first five minutes of stand-up.
messages:
  - { at: 13d 09:17, sender: practitioner, text: I added a thought record. Use it only when something snags you. }
  - { at: 13d 09:52, sender: client, text: "Will do. I have a feeling work will provide material." }
  - { at: 9d 11:05, sender: client, text: Two things a day was a bit much. Thanks for pausing that one. }
  - { at: 7d 15:10, sender: practitioner, text: Here is the breathing exercise from today., file: paced-breathing }
  - { at: 7d 17:44, sender: client, text: Thank you! Trying it on the bus home. }
  - { at: 3d 09:20, sender: practitioner, text: Thank you for telling me. We’ll rehearse it together next time., quote: 4d 21:12 }
  - { at: 2d 09:35, sender: client, text: The view from my walk this morning., file: morning-walk }
  - { at: 26m, sender: client, text: Here are the notes I wanted to read from., file: meeting-notes, is_read: false }
  - { at: 25m, sender: client, text: "Could we start with those today?", is_read: false }
