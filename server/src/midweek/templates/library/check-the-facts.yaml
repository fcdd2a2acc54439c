title: Check the facts
category: thought_reframing
modality: DBT
purpose: Separate what happened from what was assumed, to see whether an emotion fits the situation.
duration_minutes: 10
source: Neacsiu et al. (2014)
introduce_in_session: false
sort_order: 200
prompts:
  - key: observed_facts
    type: text
    label: Think of something that upset you recently. If it had been filmed, what would the video show?
    required: true
  - key: interpretation
    type: text
    label: What did your mind add that wouldn’t be on the video, such as motives, meanings, or predictions?
    required: true
  - key: unknowns
    type: text
    label: What don’t you know yet, and how could you find out?
    required: false
  - key: emotions
    type: emotion_tags
    label: Which feelings came with it?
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
  - key: emotion_fit
    type: choice
    label: Your feelings are real either way. Next to the video alone, how do they look?
    required: false
    options:
      - They match what happened
      - They match, but are bigger than what happened
      - They come mostly from what my mind added
      - I can’t tell yet
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
