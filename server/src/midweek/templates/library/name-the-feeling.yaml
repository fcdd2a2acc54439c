title: Name the feeling
category: emotion_tracking
modality: general
purpose: Build emotional awareness by putting a precise word to a feeling as it happens.
duration_minutes: 2
source: Lieberman et al. (2007)
introduce_in_session: false
sort_order: 130
prompts:
  - key: emotions
    type: emotion_tags
    label: Pause for a breath. Which words come closest to what you feel right now?
    required: true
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
  - key: intensity
    type: choice
    label: How big is the strongest of those feelings?
    required: false
    options:
      - Mild
      - Moderate
      - Strong
      - Very strong
  - key: body_sensation
    type: text
    label: Where do you notice it in your body, if anywhere? It might be tight, heavy, warm, or buzzing.
    required: false
  - key: own_words
    type: text
    label: 'Now say it your own way: “I feel … and it started when …”'
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
