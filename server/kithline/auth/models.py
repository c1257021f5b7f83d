from datetime import datetime

from sqlmodel import Field

from kithline.database import Table


class SignInCode(Table, table=True):
    """The one outstanding code of an email address, which need not have an account."""

    __tablename__ = "sign_in_code"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    failure_count: int = 0
    expires_at: datetime = Field(index=True)
