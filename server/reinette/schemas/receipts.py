"""The operator's identity, and the content that a receipt freezes when it is issued."""

from pydantic import BaseModel, Field

from reinette.language import Language
from reinette.schemas.base import Name, RequestModel, ResponseModel


class CompanyUpdate(RequestModel):
    name: Name
    address: str = Field(min_length=1, max_length=200)
    siret: str = Field(pattern=r"^[0-9]{14}$")
    vat_number: str = Field(pattern=r"^([A-Z]{2}[0-9A-Z]{2,13})?$")
    vat_rate_bp: int = Field(ge=0, le=3000)


class CompanyResponse(ResponseModel):
    name: str
    address: str
    siret: str
    vat_number: str
    vat_rate_bp: int


class ReceiptLine(BaseModel):
    label: str
    amount_cents: int


class ReceiptContent(BaseModel):
    """Stored receipts are never migrated, so a new field needs a default."""

    language: Language
    company: CompanyResponse
    customer_name: str
    description: list[str]
    lines: list[ReceiptLine]
    payment_method: str
