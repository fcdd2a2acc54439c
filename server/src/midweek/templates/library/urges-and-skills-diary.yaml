title: Urges and skills diary
category: emotion_tracking
modality: DBT
purpose: Track the day’s strongest urge alongside the skills used, to see which ones help.
duration_minutes: 3
source: Neacsiu et al. (2010)
introduce_in_session: false
sort_order: 80
prompts:
  - key: urge_strength
    type: choice
    label: Think about the behavior you are working to change. How strong did the urge get today?
    required: true
    options:
      - No urge today
      - Mild
      - Moderate
      - Strong
      - Very strong
  - key: urge_outcome
    type: choice
    label: What happened with the urge? Any answer is useful, and none is a failure.
    required: true
    options:
      - There was no urge
      - It passed by itself
      - I got through it with a skill
      - I held off for a while, then acted on it
      - I acted on it
  - key: skills_used
    type: text
    label: Which skills did you try today, and what difference did they make?
    required: false
  - key: emotions
    type: emotion_tags
    label: Which feelings were strongest today?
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
    label: How has your mood been today, from 1 (worst) to 10 (best)?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank. This may not be read right away. In a crisis, call or text 988, or call 911.
    required: false
