title: Getting through a hard moment
category: other
modality: DBT
purpose: Look back at a spike of distress to learn which coping skills got the client through it.
duration_minutes: 5
source: Neacsiu et al. (2014)
introduce_in_session: false
sort_order: 150
prompts:
  - key: situation
    type: text
    label: Fill this in once the worst has passed and you are safe. What was the hard moment?
    required: true
  - key: emotions
    type: emotion_tags
    label: What were you feeling at its peak?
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
  - key: coping_actions
    type: text
    label: What did you do to get through it? Maybe you slowed your breathing, stepped away, kept busy, or called someone.
    required: false
  - key: distress_change
    type: choice
    label: How did you feel afterward?
    required: false
    options:
      - Much steadier
      - A little steadier
      - The same, but I got through it
      - Worse
  - key: reminder
    type: text
    label: What would you like to remember the next time things feel this hard?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank. This may not be read right away. In a crisis, call or text 988, or call 911.
    required: false
