name: Jonas Lindqvist
email: jonas.lindqvist@example.com
linked_at: 30d 13:00
session: { in_days: 3, time: "09:00", interval_weeks: 2 }
assignments:
  - template: Sleep diary
    at: 12d 07:00
    request: { recurrence: daily, timeOfDay: "08:00", note: Estimates are fine. Please don’t check the clock. }
    responses:
      - { at: 12d 08:10, sleep_duration: 4 to 5 hours, main_obstacle: A busy mind, evening_routine: Thesis in bed., mood: 4 }
      - { at: 11d 08:25, sleep_duration: 5 to 6 hours, main_obstacle: A busy mind, mood: 5 }
      - { at: 9d 09:40, sleep_duration: 4 to 5 hours, main_obstacle: My schedule, evening_routine: Grading until one., mood: 4 }
      - { at: 8d 08:05, sleep_duration: 6 to 7 hours, plan_for_tonight: Laptop stays in the kitchen., mood: 5 }
      - { at: 6d 08:15, sleep_duration: 6 to 7 hours, evening_routine: Shower and a paper book., mood: 6 }
      - { at: 5d 08:00, sleep_duration: 5 to 6 hours, main_obstacle: A busy mind, mood: 5 }
      - { at: 4d 08:20, sleep_duration: 7 to 8 hours, main_obstacle: Nothing did, mood: 6 }
      - { at: 3d 08:05, sleep_duration: 7 to 8 hours, plan_for_tonight: Same again. I hardly recognize myself., mood: 6 }
messages:
  - { at: 11d 10:05, sender: practitioner, text: The wind-down plan that we sketched., file: wind-down-plan }
  - { at: 11d 12:30, sender: client, text: Printed and on the fridge. }
