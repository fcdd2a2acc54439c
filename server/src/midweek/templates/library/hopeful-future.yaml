title: Hopeful future
category: open_journal
modality: general
purpose: Imagine a future in which today’s difficulties have eased, to build hope and direction.
duration_minutes: 15
source: Shapira and Mongrain (2010)
introduce_in_session: false
sort_order: 270
prompts:
  - key: future_day
    type: text
    label: Imagine it’s a year from now and some of what’s hard today has eased. Describe an ordinary day. If a year feels too far, try a month.
    required: true
  - key: advice
    type: text
    label: What would that future you want to say to you today?
    required: false
  - key: first_step
    type: text
    label: What small piece of that day could you bring into this week?
    required: false
  - key: emotions
    type: emotion_tags
    label: What do you feel as you picture it?
    required: false
    options:
      - Calm
      - Content
      - Happy
      - Hopeful
      - Grateful
      - Proud
      - Connected
      - Relieved
      - Tired
      - Numb
      - Anxious
      - Afraid
      - Overwhelmed
      - Sad
      - Lonely
      - Hurt
      - Frustrated
      - Angry
      - Guilty
      - Ashamed
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
