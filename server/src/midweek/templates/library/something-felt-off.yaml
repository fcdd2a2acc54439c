title: Something felt off
category: alliance
modality: general
purpose: Offer a low-pressure way to raise a strain in the relationship, so that it can be repaired.
duration_minutes: 5
source: Eubanks et al. (2018)
introduce_in_session: false
sort_order: 290
prompts:
  - key: moment
    type: text
    label: Sometimes I miss something, or say something that doesn’t sit right. I would like to know. What felt off, even if it seems small?
    required: true
  - key: emotions
    type: emotion_tags
    label: How did it leave you feeling?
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
  - key: unmet_need
    type: text
    label: What do you wish I had said, done, or understood?
    required: false
  - key: follow_up_preference
    type: choice
    label: How would you like us to come back to it?
    required: false
    options:
      - Please bring it up next session
      - Let me bring it up when I’m ready
      - I just wanted you to know
      - I’m not sure yet
  - key: need_help
    type: need_help
    label: If you would like help with anything else, write it here. Otherwise, leave this blank.
    required: false
