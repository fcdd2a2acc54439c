title: Chain analysis
category: other
modality: DBT
purpose: Trace the steps that led to one episode of a target behavior and find where a skill could fit.
duration_minutes: 20
source: Rizvi and Ritschel (2014)
introduce_in_session: true
sort_order: 310
prompts:
  - key: behavior
    type: text
    label: Pick one recent time you did the thing you are working to change. This is about understanding, not blame. What happened?
    required: true
  - key: background
    type: text
    label: What kind of day had it been? Think about sleep, food, pain, substances, and stress.
    required: false
  - key: sequence
    type: text
    label: Rewind to the last moment things felt okay, then go forward in slow motion. What did you notice, think, feel, and do along the way?
    required: true
  - key: emotions
    type: emotion_tags
    label: Which feelings were part of it?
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
  - key: consequences
    type: text
    label: What did it do for you in the moment, and how did things look the next day?
    required: false
  - key: turning_point
    type: text
    label: If you could pause that story at one point, where would it be, and what would you try instead?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank. This may not be read right away. In a crisis, call or text 988, or call 911.
    required: false
