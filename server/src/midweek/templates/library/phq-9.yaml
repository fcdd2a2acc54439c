title: PHQ-9
category: other
modality: general
purpose: Measure the severity of depressive symptoms over the last two weeks and follow its change.
duration_minutes: 3
source: Kroenke, Spitzer and Williams (2001)
introduce_in_session: false
measure: phq9
instructions: Over the last 2 weeks, how often have you been bothered by any of the following problems?
sort_order: 60
prompts:
  - key: item_1
    type: choice
    label: Little interest or pleasure in doing things
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_2
    type: choice
    label: Feeling down, depressed, or hopeless
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_3
    type: choice
    label: Trouble falling or staying asleep, or sleeping too much
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_4
    type: choice
    label: Feeling tired or having little energy
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_5
    type: choice
    label: Poor appetite or overeating
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_6
    type: choice
    label: Feeling bad about yourself — or that you are a failure or have let yourself or your family down
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_7
    type: choice
    label: Trouble concentrating on things, such as reading the newspaper or watching television
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_8
    type: choice
    label: Moving or speaking so slowly that other people could have noticed? Or the opposite — being so fidgety or restless that you have been moving around a lot more than usual
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_9
    type: choice
    label: Thoughts that you would be better off dead or of hurting yourself in some way
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank. This may not be read right away. In a crisis, call or text 988, or call 911.
    required: false
