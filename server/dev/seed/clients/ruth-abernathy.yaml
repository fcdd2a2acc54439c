name: Ruth Abernathy
email: ruth.abernathy@example.com
linked_at: 70d 10:00
archived_at: 20d 11:00
assignments:
  - template: Session feedback
    at: 22d 11:00
    responses:
      - at: 21d 15:20
        takeaway: That missing him and being all right can both be true.
        pace: About right
messages:
  - { at: 21d 15:30, sender: client, text: "Thank you for everything, Elena. I know where to find you." }
  - { at: 21d 17:00, sender: practitioner, text: "It has been a privilege, Ruth. Take good care." }
