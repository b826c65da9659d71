"""The initial plans and receipt identity. Operators change them in the console."""

from datetime import date

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.models.memberships import Plan, PlanCode
from reinette.models.receipts import COMPANY_ID, Company

# The French reduced rate for passenger transport.
TRANSPORT_VAT_RATE_BP = 1000


async def load_defaults(session: AsyncSession) -> None:
    if await session.get(Company, COMPANY_ID):
        return
    session.add(Company(name="Reinette", vat_rate_bp=TRANSPORT_VAT_RATE_BP))
    session.add(Plan(code=PlanCode.MONTH, price_cents=1200, discount_pct=30))
    session.add(
        Plan(
            code=PlanCode.SEASON,
            price_cents=4900,
            discount_pct=30,
            starts=date(2026, 12, 1),
            ends=date(2027, 4, 30),
        )
    )
