title: Positive moments
category: open_journal
modality: general
purpose: Write in detail about one good experience, to savor it and make room for more.
duration_minutes: 15
source: Smyth et al. (2018)
introduce_in_session: false
sort_order: 230
prompts:
  - key: moment
    type: text
    label: Think of a recent moment that felt good, or just a little lighter. Describe it as if you were there again.
    required: true
  - key: emotions
    type: emotion_tags
    label: What did you feel in that moment?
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
  - key: meaning
    type: text
    label: What does that moment tell you about what, or who, matters to you?
    required: false
  - key: next_moment
    type: text
    label: How could you make room for another one like it this week?
    required: false
  - key: mood
    type: mood_scale
    label: How is your mood right now, from 1 (worst) to 10 (best)?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
