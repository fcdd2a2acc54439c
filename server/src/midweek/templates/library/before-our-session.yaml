title: Before our session
category: alliance
modality: general
purpose: Let the client set the agenda, so that the session starts with what matters most to them.
duration_minutes: 3
source: Tryon et al. (2018)
introduce_in_session: false
sort_order: 50
prompts:
  - key: since_last_session
    type: text
    label: What has happened since we last met that you want me to know about, good or hard?
    required: false
  - key: priority
    type: text
    label: If we only had time for one thing, what should it be?
    required: true
  - key: session_preference
    type: choice
    label: What would be most useful this time?
    required: false
    options:
      - Space to talk it through
      - Understanding a pattern
      - Practicing a skill
      - Making a plan
      - I’m not sure yet
  - key: mood
    type: mood_scale
    label: How is your mood right now, from 1 (worst) to 10 (best)?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with anything else, write it here. Otherwise, leave this blank.
    required: false
