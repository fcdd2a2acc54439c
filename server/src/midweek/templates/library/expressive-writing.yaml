title: Expressive writing
category: open_journal
modality: general
purpose: Write in depth about a stressful experience to help make sense of it, expecting some short-term distress.
duration_minutes: 20
source: Pennebaker and Beall (1986)
introduce_in_session: true
sort_order: 320
prompts:
  - key: entry
    type: text
    label: 'Write for about 15 minutes about the experience we chose together: what happened, how you feel about it, and how it touches your life now. Stop if it becomes too much.'
    required: true
  - key: new_understanding
    type: text
    label: What, if anything, do you see differently after writing?
    required: false
  - key: emotions
    type: emotion_tags
    label: What are you feeling now? It’s common to feel stirred up for a while.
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
  - key: self_care
    type: text
    label: What is one gentle thing you can do for yourself in the next hour?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank. This may not be read right away. In a crisis, call or text 988, or call 911.
    required: false
