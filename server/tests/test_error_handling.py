from reinette.middleware.body_limit import MAX_BODY_BYTES


async def test_validation_error_names_field(client):
    response = await client.post("/auth/code", json={"email": "not an address"})

    assert list(response.json()["details"]["fields"]) == ["email"]


async def test_unknown_path_gives_refusal(client):
    assert (await client.get("/unknown")).json()["code"] == "not_found"


async def test_message_uses_request_language(client):
    response = await client.get("/me", headers={"Accept-Language": "fr"})

    assert response.json()["message"] == "Veuillez vous reconnecter."


async def test_body_above_limit_is_refused(client):
    response = await client.post("/auth/code", json={"email": "x" * MAX_BODY_BYTES})

    assert response.json()["code"] == "body_too_large"


async def test_chunked_body_above_limit_is_refused(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * (MAX_BODY_BYTES // 2)

    response = await client.post("/auth/code", content=generate_chunks())

    assert response.json()["code"] == "body_too_large"


async def test_nul_character_is_refused(client, rider):
    response = await client.patch("/me", json={"name": "a\x00b"}, headers=rider.headers)

    assert response.json()["code"] == "invalid_request"
