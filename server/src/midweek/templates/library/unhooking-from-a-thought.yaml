title: Unhooking from a thought
category: thought_reframing
modality: ACT
purpose: Practice seeing a persistent thought as a thought, so that it has less say over behavior.
duration_minutes: 5
source: Levin et al. (2012)
introduce_in_session: false
sort_order: 140
prompts:
  - key: thought
    type: text
    label: Which thought keeps grabbing your attention? Write it just as your mind says it.
    required: true
  - key: hooked_behavior
    type: text
    label: When that thought is in charge, what do you do, or stop doing?
    required: false
  - key: noticed_thought
    type: text
    label: Write it again, starting with “My mind is telling me that …” Then read it back slowly.
    required: false
  - key: distance
    type: choice
    label: How much room is there between you and the thought now? It doesn’t need to go away.
    required: false
    options:
      - None yet
      - A little
      - Quite a bit
      - I can watch it come and go
  - key: chosen_action
    type: text
    label: If the thought came along but didn’t get to decide, what would you do next?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
