"""The production entry point: uvicorn kithline.main:app"""

import gc
import logging

from kithline.app import create_app
from kithline.clock import SystemClock
from kithline.logs import configure_logging
from kithline.mail.smtp import SmtpMailSender
from kithline.push.gorush import GorushSender
from kithline.settings import ProductionSettings, load_settings

# Python's default of 700 collects several times during one large response.
GC_ALLOCATION_THRESHOLD = 20_000

logger = logging.getLogger(__name__)


def create_push_sender(settings: ProductionSettings) -> GorushSender | None:
    if settings.push_relay_url is None:
        logger.warning("PUSH_RELAY_URL is not set, so no push notifications are sent")
        return None
    return GorushSender(
        relay_url=settings.push_relay_url,
        relay_token=settings.push_relay_token,
        ios_bundle_id=settings.ios_bundle_id,
        clock=SystemClock(),
    )


configure_logging()
settings = load_settings(ProductionSettings)
if not settings.turn_urls:
    logger.warning("TURN_URLS is not set, so calls connect only between phones on one network")
mail_sender = SmtpMailSender(url=settings.smtp_url, mail_from=settings.mail_from)
app = create_app(settings, mail_sender, create_push_sender(settings))

# Modules and routes live as long as the process, so no collection needs to traverse them.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
