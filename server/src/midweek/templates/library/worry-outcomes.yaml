title: Worry outcomes
category: thought_reframing
modality: CBT
purpose: Compare worried predictions with what happened, to test how accurate worry is.
duration_minutes: 5
source: LaFreniere and Newman (2016)
introduce_in_session: false
sort_order: 160
prompts:
  - key: prediction
    type: text
    label: Pick a recent worry whose outcome you know, or will know soon. What exactly did it predict?
    required: true
  - key: time_spent
    type: choice
    label: How much of your time did that worry take up?
    required: false
    options:
      - A few minutes
      - Up to an hour
      - A few hours
      - Most of a day or more
  - key: outcome
    type: choice
    label: Did it come true?
    required: true
    options:
      - 'No'
      - Partly
      - Yes, but it was easier than I feared
      - Yes, and it was as hard as I feared
      - I don’t know yet
  - key: actual_events
    type: text
    label: If you know how it turned out, what happened, and how did you handle it?
    required: false
  - key: learning
    type: text
    label: What would you like to tell yourself the next time a worry like this shows up?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
