title: Goals check
category: alliance
modality: general
purpose: Review progress on a goal in the client’s own words, and whether it is still the right one.
duration_minutes: 5
source: Tryon et al. (2018)
introduce_in_session: false
sort_order: 220
prompts:
  - key: goal
    type: text
    label: In your own words, what do you most want to be different in your life right now?
    required: true
  - key: progress
    type: choice
    label: Over the last few weeks, which way have things moved?
    required: true
    options:
      - Further away
      - About the same
      - A little closer
      - Much closer
      - I’m there
  - key: signs_of_change
    type: text
    label: What have you noticed in daily life that tells you so?
    required: false
  - key: goal_revision
    type: text
    label: Goals can change. What would you add, drop, or put first?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
