title: Open journal
category: open_journal
modality: general
purpose: Give unstructured room to put the week’s thoughts and feelings into words.
duration_minutes: 10
source: Pennebaker and Beall (1986)
introduce_in_session: false
sort_order: 40
prompts:
  - key: entry
    type: text
    label: What’s on your mind? Write as much or as little as you like. It doesn’t have to be tidy.
    required: true
  - key: emotions
    type: emotion_tags
    label: Which feelings came up as you wrote?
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
  - key: mood
    type: mood_scale
    label: How is your mood right now, from 1 (worst) to 10 (best)?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
