"""The identity and VAT rate that new receipts print."""

from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.receipts import COMPANY_ID, Company
from reinette.schemas.receipts import CompanyResponse, CompanyUpdate
from reinette.services.common.audit import record_audit_entry


async def get_company(context: AppContext) -> CompanyResponse:
    async with context.database.read() as session:
        return CompanyResponse.model_validate(await session.get_one(Company, COMPANY_ID))


async def update_company(
    context: AppContext, operator: Profile, update: CompanyUpdate
) -> CompanyResponse:
    changes = update.model_dump()
    now = context.clock.now()
    async with context.database.begin() as session:
        company = await session.get_one(Company, COMPANY_ID)
        company.sqlmodel_update(changes)
        record_audit_entry(session, operator, "company.updated", company.name, now, **changes)
    return CompanyResponse.model_validate(company)
