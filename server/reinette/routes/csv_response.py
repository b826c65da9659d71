"""The response of an export route."""

from collections.abc import AsyncIterator

from fastapi.responses import StreamingResponse


class CsvResponse(StreamingResponse):
    """Use as the route's `response_class` too, so that OpenAPI states the media type."""

    media_type = "text/csv"

    def __init__(self, chunks: AsyncIterator[str], file_name: str, status_code: int = 200) -> None:
        headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
        super().__init__(chunks, status_code, headers)
