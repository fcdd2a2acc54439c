title: GAD-7
category: other
modality: general
purpose: Measure the severity of anxiety symptoms over the last two weeks and follow its change.
duration_minutes: 2
source: Spitzer, Kroenke, Williams and Löwe (2006)
introduce_in_session: false
measure: gad7
instructions: Over the last 2 weeks, how often have you been bothered by the following problems?
sort_order: 70
prompts:
  - key: item_1
    type: choice
    label: Feeling nervous, anxious or on edge
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_2
    type: choice
    label: Not being able to stop or control worrying
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_3
    type: choice
    label: Worrying too much about different things
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_4
    type: choice
    label: Trouble relaxing
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_5
    type: choice
    label: Being so restless that it is hard to sit still
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_6
    type: choice
    label: Becoming easily annoyed or irritable
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: item_7
    type: choice
    label: Feeling afraid as if something awful might happen
    required: true
    options:
      - Not at all
      - Several days
      - More than half the days
      - Nearly every day
  - key: need_help
    type: need_help
    label: If you would like help with something, write it here. Otherwise, leave this blank.
    required: false
