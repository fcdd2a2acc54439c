title: Daily mood check-in
category: emotion_tracking
modality: general
purpose: Track mood and emotions day by day, so that patterns show up between sessions.
duration_minutes: 1
source: Kramer et al. (2014)
introduce_in_session: false
sort_order: 10
prompts:
  - key: mood
    type: mood_scale
    label: How has your mood been today, from 1 (worst) to 10 (best)?
    required: true
  - key: emotions
    type: emotion_tags
    label: Which feelings showed up today? Pick any that fit.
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
  - key: reflection
    type: text
    label: What had the biggest effect on your mood today? A few words are plenty.
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
