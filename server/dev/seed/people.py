from dataclasses import dataclass

from kithline.auth.passwords import hash_password
from kithline.context import Context
from kithline.profiles.models import Profile

DEMO_PASSWORD = "kithline-demo"

# Each signs in as <key>@example.com.
NAMES_AND_PHONE_NUMBERS = {
    "ana": ("Ana Rivera", "+12025550101"),
    "priya": ("Priya Shah", "+12025550155"),
    "daniel": ("Daniel Kim", "+12025550143"),
    "sofia": ("Sofia Marino", "+12025550134"),
    "james": ("James Okafor", "+12025550162"),
    "eric": ("Éric Lambert", "+33639980124"),
    "julia": ("Julia Park", "+12025550108"),
    # Without a number, so that her contact has to be linked by email.
    "noor": ("Noor Haddad", None),
    # Ana's mother, whom Ana's address book calls Mom.
    "carmen": ("Carmen Rivera", "+12025550111"),
}


@dataclass(frozen=True, kw_only=True)
class People:
    ana: Profile
    priya: Profile
    daniel: Profile
    sofia: Profile
    james: Profile
    eric: Profile
    julia: Profile
    noor: Profile
    carmen: Profile


async def seed_people(context: Context) -> People:
    password_hash = await hash_password(DEMO_PASSWORD)
    profiles = {}
    for key, (display_name, phone_e164) in NAMES_AND_PHONE_NUMBERS.items():
        profiles[key] = Profile(
            email=f"{key}@example.com",
            password_hash=password_hash,
            display_name=display_name,
            created_at=context.clock.now(),
        )
        profiles[key].set_phone_number(phone_e164)
    async with context.database.open_session() as session:
        session.add_all(profiles.values())
        await session.commit()
    return People(**profiles)
