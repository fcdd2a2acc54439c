title: Behavioral experiment
category: thought_reframing
modality: CBT
purpose: Test a belief in everyday life and compare the prediction with the result.
duration_minutes: 10
source: McManus et al. (2012)
introduce_in_session: false
sort_order: 210
prompts:
  - key: prediction
    type: text
    label: Which belief did you put to the test? Beforehand, what did you expect to happen?
    required: true
  - key: belief_before
    type: choice
    label: How sure of that were you?
    required: false
    options:
      - Not very sure
      - Somewhat sure
      - Very sure
      - Completely sure
  - key: experiment
    type: text
    label: What did you do to test it? If you couldn’t try it this time, what got in the way?
    required: true
  - key: result
    type: text
    label: What happened? Include anything that surprised you.
    required: false
  - key: belief_after
    type: choice
    label: How sure of the belief are you now?
    required: false
    options:
      - Not very sure
      - Somewhat sure
      - Very sure
      - Completely sure
  - key: learning
    type: text
    label: What do you take from this, and what would you like to test next?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
