def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert get_error(response) == (422, "invalid_fields")
    return response.json()["fieldErrors"]


def get_item_values(response, key):
    return [item[key] for item in response.json()["items"]]
