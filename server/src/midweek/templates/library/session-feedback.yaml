title: Session feedback
category: alliance
modality: general
purpose: Invite honest feedback on the last session, to adjust the work while it is fresh.
duration_minutes: 2
source: Flückiger et al. (2018)
introduce_in_session: false
sort_order: 100
prompts:
  - key: takeaway
    type: text
    label: What has stayed with you from our last session? It’s fine if the answer is “not much.”
    required: true
  - key: pace
    type: choice
    label: How was the pace for you?
    required: false
    options:
      - Slower than I needed
      - About right
      - Faster than I needed
      - It varied
  - key: left_unsaid
    type: text
    label: If there was something you wanted to say and didn’t get to, what was it?
    required: false
  - key: adjustment
    type: text
    label: What should we do more of, or less of, next time? Honest answers help, including critical ones.
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
