title: Self-compassion letter
category: open_journal
modality: general
purpose: Answer self-criticism with the understanding the client would offer a friend.
duration_minutes: 15
source: Shapira and Mongrain (2010)
introduce_in_session: false
sort_order: 170
prompts:
  - key: struggle
    type: text
    label: What have you been hard on yourself about lately?
    required: true
  - key: letter
    type: text
    label: Picture someone who knows the whole story and cares about you. Write yourself a short letter in their voice. What do they understand? What do they want for you?
    required: true
  - key: line_to_keep
    type: text
    label: Read it back slowly. Which line do you most need to hear, even if it’s hard to believe right now?
    required: false
  - key: emotions
    type: emotion_tags
    label: What do you feel after reading it? Kindness can stir up mixed feelings.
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
