title: Making room for a feeling
category: other
modality: ACT
purpose: Practice allowing a difficult feeling to be present instead of struggling against it.
duration_minutes: 5
source: Levin et al. (2012)
introduce_in_session: false
sort_order: 250
prompts:
  - key: emotions
    type: emotion_tags
    label: Which feeling have you been trying to push away? Choose one that feels manageable today.
    required: true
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
  - key: struggle_cost
    type: text
    label: What do you usually do to keep it away, and what does that cost you?
    required: false
  - key: observation
    type: text
    label: For a few slow breaths, let it be here and notice where it sits in your body. You can stop at any time. What did you notice?
    required: true
  - key: willingness
    type: choice
    label: How much room could you give it this time?
    required: false
    options:
      - None today
      - A little
      - Some
      - Plenty
  - key: valued_action
    type: text
    label: What matters enough to do today, even with this feeling along?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
