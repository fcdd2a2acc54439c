title: Three good things
category: gratitude
modality: general
purpose: End the day by recalling three things that went well and what made them happen.
duration_minutes: 5
source: Seligman et al. (2005)
introduce_in_session: false
sort_order: 120
prompts:
  - key: first_good_thing
    type: text
    label: What is one thing that went well today, however small? What helped it happen?
    required: true
  - key: second_good_thing
    type: text
    label: What is a second one, and who or what made it possible?
    required: false
  - key: third_good_thing
    type: text
    label: And a third? What part did you play in it? On a hard day, it’s fine to stop at one or two.
    required: false
  - key: mood
    type: mood_scale
    label: How is your mood right now, from 1 (worst) to 10 (best)?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
