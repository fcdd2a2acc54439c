title: Activity and mood log
category: emotion_tracking
modality: CBT
purpose: Link what the client does to how they feel, and plan one rewarding activity at a time.
duration_minutes: 3
source: Dimidjian et al. (2006)
introduce_in_session: false
sort_order: 110
prompts:
  - key: activity
    type: text
    label: What is one thing you did today? Everyday things, like a shower or a short walk, count.
    required: true
  - key: activity_reward
    type: choice
    label: What did it give you?
    required: false
    options:
      - Some enjoyment
      - A sense of getting something done
      - Time with someone
      - More than one of these
      - Nothing I noticed this time
  - key: mood
    type: mood_scale
    label: How was your mood afterward, from 1 (worst) to 10 (best)?
    required: true
  - key: avoided_activity
    type: text
    label: If you put something off today, what was it, and what made it hard to start?
    required: false
  - key: next_activity
    type: text
    label: What is one small thing you will do tomorrow, whether or not you feel like it, and when?
    required: false
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
