title: Problem solving
category: other
modality: CBT
purpose: Turn one practical problem into a set of options and a concrete first step.
duration_minutes: 15
source: Bell and D’Zurilla (2009)
introduce_in_session: false
sort_order: 260
prompts:
  - key: problem
    type: text
    label: What is one problem you would like to make headway on? What would “a bit better” look like?
    required: true
  - key: possible_solutions
    type: text
    label: List at least three things you could do. Don’t judge them yet. Unlikely ideas are welcome.
    required: true
  - key: chosen_solution
    type: text
    label: Looking at the upsides and downsides, which one is most worth a try?
    required: false
  - key: first_step
    type: text
    label: What is the first step, when will you take it, and how will you know it helped?
    required: false
  - key: confidence
    type: choice
    label: How doable does that step feel? If it feels too big, try making it smaller.
    required: false
    options:
      - Too big right now
      - A stretch
      - Doable
      - Easy
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
