title: Gratitude journal
category: gratitude
modality: general
purpose: Notice what there is to be thankful for, to widen attention beyond what went wrong.
duration_minutes: 5
source: Emmons and McCullough (2003)
introduce_in_session: false
sort_order: 20
prompts:
  - key: grateful_for
    type: text
    label: What are you grateful for today? Name up to three things. Small ones count.
    required: true
  - key: why_it_matters
    type: text
    label: Pick one of them. What would today have been like without it?
    required: false
  - key: mood
    type: mood_scale
    label: How is your mood right now, from 1 (worst) to 10 (best)?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
