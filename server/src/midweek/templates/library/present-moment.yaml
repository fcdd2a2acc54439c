title: Present moment
category: other
modality: ACT
purpose: Practice bringing attention back to the here and now during an ordinary day.
duration_minutes: 3
source: Levin et al. (2012)
introduce_in_session: false
sort_order: 190
prompts:
  - key: senses
    type: text
    label: Take one quiet minute, with your eyes open if you like. What can you see, hear, and feel around you?
    required: true
  - key: attention_drift
    type: choice
    label: Minds wander, and coming back is the practice. Where did yours go?
    required: false
    options:
      - To the past
      - To the future
      - To judging myself
      - All over the place
      - It mostly stayed here
  - key: emotions
    type: emotion_tags
    label: Which feelings are here right now? You don’t have to change them.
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
  - key: next_focus
    type: text
    label: What is one thing you would like to give your full attention to today?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
