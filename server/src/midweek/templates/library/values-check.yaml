title: Values check
category: other
modality: ACT
purpose: Clarify what matters in one area of life and choose a small action toward it.
duration_minutes: 10
source: Levin et al. (2012)
introduce_in_session: false
sort_order: 90
prompts:
  - key: life_area
    type: choice
    label: Which part of your life would you like to look at today?
    required: true
    options:
      - Family
      - Friends
      - Love and partnership
      - Work or school
      - Health
      - Rest and play
      - Community
      - Faith or meaning
      - Something else
  - key: value
    type: text
    label: If nobody were watching or keeping score, what kind of person would you want to be there?
    required: true
  - key: toward_moment
    type: text
    label: When did you act like that person this week, even briefly?
    required: false
  - key: barrier
    type: text
    label: Which thoughts or feelings tend to pull you off course?
    required: false
  - key: next_step
    type: text
    label: What is one small thing you could do in that direction by tomorrow, even if those feelings come along?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
