title: Thought record
category: thought_reframing
modality: CBT
purpose: Catch an upsetting thought, weigh the evidence, and reach a more balanced view.
duration_minutes: 10
source: McManus et al. (2012)
introduce_in_session: false
sort_order: 30
prompts:
  - key: situation
    type: text
    label: Think of a recent moment when your mood shifted. Where were you, and what was happening?
    required: true
  - key: emotions
    type: emotion_tags
    label: What did you feel in that moment?
    required: false
    options:
      - Tired
      - Numb
      - Anxious
      - Afraid
      - Overwhelmed
      - Sad
      - Lonely
      - Hurt
      - Frustrated
      - Angry
      - Guilty
      - Ashamed
  - key: automatic_thought
    type: text
    label: What went through your mind? Write the thought that stung the most, in the words it came in.
    required: true
  - key: evidence
    type: text
    label: What facts support that thought, and what facts don’t fit it?
    required: false
  - key: balanced_thought
    type: text
    label: With all of that in view, what is a fairer way to put it, one you can really believe?
    required: false
  - key: belief_change
    type: choice
    label: How true does the first thought feel now?
    required: false
    options:
      - Much less true
      - A little less true
      - About the same
      - More true
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
