title: Sleep diary
category: other
modality: CBT
purpose: Follow sleep and the habits around it each morning, to find what is worth changing.
duration_minutes: 2
source: Carney et al. (2012)
introduce_in_session: false
sort_order: 180
prompts:
  - key: sleep_duration
    type: choice
    label: About how much sleep did you get last night? A guess is fine, so there’s no need to watch the clock.
    required: true
    options:
      - Less than 4 hours
      - '4 to 5 hours'
      - '5 to 6 hours'
      - '6 to 7 hours'
      - '7 to 8 hours'
      - '8 to 9 hours'
      - More than 9 hours
  - key: evening_routine
    type: text
    label: How did you spend the last hour of your evening?
    required: false
  - key: main_obstacle
    type: choice
    label: What got in the way of sleep the most?
    required: false
    options:
      - Nothing did
      - A busy mind
      - Pain or discomfort
      - Bad dreams
      - Noise, light, or someone needing me
      - Caffeine, alcohol, or medication
      - My schedule
      - Something else, or I’m not sure
  - key: mood
    type: mood_scale
    label: How is your mood this morning, from 1 (worst) to 10 (best)?
    required: false
  - key: plan_for_tonight
    type: text
    label: What is one thing you would like to keep or change tonight?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
