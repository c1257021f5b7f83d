from kithline.devices.revocation import delete_expired_devices, disconnect_unauthorized_sockets
from kithline.devices.router import router
from kithline.domain import Domain
from kithline.jobs import Job

domain = Domain(
    routers=[router],
    jobs=[
        Job(disconnect_unauthorized_sockets, interval_seconds=5),
        Job(delete_expired_devices, interval_seconds=3600),
    ],
)
