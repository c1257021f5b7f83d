from kithline.profiles.schemas import OwnProfile
from kithline.schemas import Schema


class SignInResponse(Schema):
    access_token: str
    refresh_token: str
    expires_in_seconds: int
    profile: OwnProfile
