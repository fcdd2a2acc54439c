title: Exposure log
category: other
modality: CBT
purpose: Record an agreed exposure practice, focusing on the gap between what was feared and what happened.
duration_minutes: 5
source: Craske et al. (2014)
introduce_in_session: true
sort_order: 300
prompts:
  - key: practice
    type: text
    label: Which of the steps we agreed on did you practice? Where, and for how long?
    required: true
  - key: feared_outcome
    type: text
    label: Before you started, what were you most afraid would happen?
    required: true
  - key: peak_anxiety
    type: choice
    label: How strong did the anxiety get? It doesn’t have to drop for the practice to count.
    required: false
    options:
      - I barely felt any
      - Mild
      - Moderate
      - Strong
      - Very strong
  - key: safety_behaviors
    type: text
    label: What did you do to feel safer, if anything, such as checking, distracting yourself, or asking for reassurance?
    required: false
  - key: actual_outcome
    type: text
    label: What really happened, and how was it different from what you expected?
    required: true
  - key: learning
    type: text
    label: What did you learn about the situation, or about what you can handle?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
