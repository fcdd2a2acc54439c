title: Opposite action
category: other
modality: DBT
purpose: Practice acting against an unhelpful emotional urge and notice how the emotion responds.
duration_minutes: 5
source: Neacsiu et al. (2014)
introduce_in_session: false
sort_order: 240
prompts:
  - key: urge
    type: text
    label: Pick a time when you were safe, but a feeling pushed you toward something unhelpful, like hiding or snapping at someone. What was the push?
    required: true
  - key: emotions
    type: emotion_tags
    label: Which feeling was doing the pushing?
    required: false
    options:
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
  - key: opposite_action
    type: text
    label: What did you do to go the other way, like showing up or speaking gently? If you didn’t this time, what could you try?
    required: true
  - key: emotion_change
    type: choice
    label: What happened to the feeling? It often takes a few tries to shift.
    required: false
    options:
      - It eased a lot
      - It eased a little
      - It stayed the same
      - It grew
      - I haven’t tried yet
  - key: learning
    type: text
    label: What made it easier or harder to go the other way?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
