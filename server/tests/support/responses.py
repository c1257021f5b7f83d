def get_error(response):
    """The status and code of a refusal."""
    return response.status_code, response.json().get("code")
