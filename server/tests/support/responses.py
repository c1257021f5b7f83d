def get_error(response):
    """The status and code of a refusal."""
    return response.status_code, response.json().get("code")


def get_json(response):
    assert response.is_success, response.text
    return response.json()
