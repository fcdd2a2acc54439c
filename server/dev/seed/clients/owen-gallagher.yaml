# Newly linked, with no session and no response yet.
name: Owen Gallagher
email: owen.gallagher@example.com
linked_at: 1d 16:40
assignments:
  - template: Values check
    at: 1d 17:00
    request: { note: Welcome. This is a gentle place to start before we meet. }
