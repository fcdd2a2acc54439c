title: Gratitude letter
category: gratitude
modality: general
purpose: Put thanks to another person into words, to strengthen a sense of connection.
duration_minutes: 15
source: Seligman et al. (2005)
introduce_in_session: false
sort_order: 280
prompts:
  - key: recipient
    type: text
    label: Who made a difference in your life and may not know how much? A first name or initial is enough.
    required: true
  - key: letter
    type: text
    label: Write to them. Say what they did, what it meant to you then, and how it is still with you.
    required: true
  - key: sharing_plan
    type: choice
    label: What would you like to do with the letter? It’s up to you, and the app won’t send it to them.
    required: false
    options:
      - Read it to them
      - Send it myself
      - Keep it for now
      - I can’t share it with them
      - I haven’t decided
  - key: emotions
    type: emotion_tags
    label: What did you feel while writing it?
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
