"""An in-memory stand-in for the server, for work on the app without PostgreSQL.

It has no game rules: it accepts any password, sends every position to every player, and never
marks anyone stale.
"""
