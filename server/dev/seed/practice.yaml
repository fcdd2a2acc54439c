# A time is "4d 21:12" (four days ago, in the practitioner's time zone) or "25m" (25 minutes ago).
profile:
  credential: counselor
  availabilityNote: I read messages on weekdays between 9 and 5, and reply within one working day.
own_templates:
  - title: After a hard conversation
    category: other
    modality: general
    purpose: Look back on a conversation where you tried to hold a boundary.
    durationMinutes: 5
    prompts:
      - { key: conversation, type: text, label: "Who did you talk to, and what did you need to say?", required: true }
      - key: boundary_outcome
        type: choice
        label: Did you say it the way you meant to?
        required: false
        options: ["Yes", Mostly, Not this time]
      - key: emotions
        type: emotion_tags
        label: What did you feel afterward?
        required: false
        options: [Proud, Relieved, Guilty, Anxious, Angry, Sad]
      - { key: mood, type: mood_scale, label: "How is your mood now, from 1 (worst) to 10 (best)?", required: false }
sent_invitations:
  - { at: 2d 16:10, name: Noah Feldman, email: noah.feldman@example.com }
received_invitations:
  - { at: 16d 19:25, name: Grace Mbeki, email: grace.mbeki@example.com }
  - { at: 340m, name: Tomás Ferreira, email: tomas.ferreira@example.com }
