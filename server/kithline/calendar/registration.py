from kithline.calendar.announcements import announce_owner_departure
from kithline.calendar.attendee_alerts import send_attendee_alerts
from kithline.calendar.events import events
from kithline.calendar.routers import agenda, meetings, reminders, todos
from kithline.domain import Domain
from kithline.jobs import Job

domain = Domain(
    routers=[agenda.router, meetings.router, reminders.router, todos.router],
    events=[events],
    jobs=[Job(send_attendee_alerts, interval_seconds=2)],
    # Foreign keys erase the rows. The invitees still have to learn that the meetings are off.
    erase_user_data=announce_owner_departure,
)
