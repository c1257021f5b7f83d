import pytest
from sqlalchemy.exc import IntegrityError

from kithline.logs import RedactingFormatter


async def test_database_error_is_logged_without_the_values_it_quotes(create_account):
    email = "confidential@example.com"
    await create_account(email=email)
    with pytest.raises(IntegrityError) as failure:
        await create_account(email=email)

    text = RedactingFormatter().formatException((failure.type, failure.value, failure.tb))

    assert text.startswith("IntegrityError 23505\n")
    assert email not in text
