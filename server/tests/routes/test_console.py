import pytest
from fastapi.staticfiles import StaticFiles

from reinette.routes import console


@pytest.fixture
def build_directory(tmp_path, monkeypatch):
    directory = tmp_path / "console"
    files = StaticFiles(directory=directory, check_dir=False)
    monkeypatch.setattr(console, "CONSOLE_FILES", files)
    return directory


@pytest.fixture
def console_build(build_directory):
    (build_directory / "assets").mkdir(parents=True)
    (build_directory / "index.html").write_text("<title>Reinette</title>")
    (build_directory / "assets" / "index-abc.js").write_text("export {}")


@pytest.mark.parametrize("path", ["/console", "/console/", "/console/rides/123"])
async def test_every_page_url_serves_the_document(client, console_build, path):
    response = await client.get(path, follow_redirects=True)

    assert response.text == "<title>Reinette</title>"


async def test_document_has_a_policy_without_inline_code(client, console_build):
    policy = (await client.get("/console/")).headers["content-security-policy"]

    assert "default-src 'none'" in policy
    assert "unsafe" not in policy


async def test_only_assets_are_cached(client, console_build):
    document = await client.get("/console/")
    asset = await client.get("/console/assets/index-abc.js")

    assert document.headers["cache-control"] == "no-cache"
    assert "immutable" in asset.headers["cache-control"]


@pytest.mark.parametrize("file_name", ["index-old.js", "%00", "%2e%2e", "a" * 300])
async def test_unknown_asset_is_not_found(client, console_build, file_name):
    assert (await client.get(f"/console/assets/{file_name}")).status_code == 404


async def test_console_is_not_found_without_a_build(client, build_directory):
    assert (await client.get("/console/")).status_code == 404


async def test_clock_is_the_injected_one(client, operator):
    response = await client.get("/operator/clock", headers=operator.headers)

    assert response.json() == {"now": "2027-01-14T09:00:00Z"}
