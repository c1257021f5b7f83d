"""Importing this module also imports every table, which Alembic relies on."""

from kithline.auth.registration import domain as auth
from kithline.bulk.registration import domain as bulk
from kithline.calendar.registration import domain as calendar
from kithline.calls.registration import domain as calls
from kithline.contacts.registration import domain as contacts
from kithline.conversations.registration import domain as conversations
from kithline.devices.registration import domain as devices
from kithline.follow_ups.registration import domain as follow_ups
from kithline.media.registration import domain as media
from kithline.messages.registration import domain as messages
from kithline.profiles.registration import domain as profiles
from kithline.rate_limits.registration import domain as rate_limits

# Account deletion erases in this order. `messages` locks the user's conversations first, and
# `conversations` removes the memberships only after the domains that read them.
DOMAINS = (
    messages,
    calls,
    calendar,
    follow_ups,
    bulk,
    contacts,
    conversations,
    auth,
    devices,
    profiles,
    media,
    rate_limits,
)
