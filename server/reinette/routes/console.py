"""The static build of the operator console. Without a build, its URLs answer 404."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

CONSOLE_FILES = StaticFiles(directory=Path(__file__).parents[1] / "console", check_dir=False)
CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "script-src 'self'",
        "worker-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "connect-src 'self'",
        # The style sheets hold their icons as data: URLs.
        "img-src 'self' data:",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
)
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/console", include_in_schema=False)


async def serve_file(request: Request, path: str, cache_control: str) -> Response:
    response = await CONSOLE_FILES.get_response(path, request.scope)
    response.headers.update({**SECURITY_HEADERS, "Cache-Control": cache_control})
    return response


@router.get("/assets/{file_name}")
async def get_console_asset(request: Request, file_name: str) -> Response:
    """The name of an asset holds a hash of its content, so its content never changes."""
    return await serve_file(request, f"assets/{file_name}", "public, max-age=31536000, immutable")


@router.get("/{page_path:path}")
async def get_console_page(request: Request) -> Response:
    """Every page is the same document, which routes in the browser."""
    return await serve_file(request, "index.html", "no-cache")
