"""Row-by-row processing for periodic jobs."""

import logging
from collections.abc import Awaitable, Callable, Iterable
from uuid import UUID

from reinette.context import AppContext

logger = logging.getLogger(__name__)


async def process_rows(
    context: AppContext,
    row_ids: Iterable[UUID],
    process_row: Callable[[AppContext, UUID], Awaitable[None]],
) -> None:
    """Call `process_row` for each id. A failure is logged and does not block the other rows.

    `process_row` opens its own transaction, so requests do not wait for the whole sweep. It locks
    the row and checks it again, because a request or another worker may have changed it.
    """
    for row_id in row_ids:
        try:
            await process_row(context, row_id)
        except Exception:
            logger.exception("%s failed for row %s", process_row.__name__, row_id)
