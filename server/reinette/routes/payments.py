"""The saved card, payment options and receipts."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from reinette.routes.dependencies import AdultCustomer, AnyUser, Context, Customer
from reinette.schemas.payments import CardRequest, CardResponse, PaymentOptionsResponse
from reinette.services.money import receipt_downloads, saved_cards
from reinette.services.money.receipt_downloads import ReceiptFile

router = APIRouter(tags=["payments"])


class PdfResponse(Response):
    media_type = "application/pdf"


def build_pdf_response(receipt: ReceiptFile) -> PdfResponse:
    disposition = f'attachment; filename="reinette-{receipt.number}.pdf"'
    return PdfResponse(receipt.content, headers={"Content-Disposition": disposition})


@router.get("/payment-options")
async def get_payment_options(context: Context, user: Customer) -> PaymentOptionsResponse:
    return await saved_cards.get_payment_options(context, user)


@router.get("/me/card")
async def get_saved_card(context: Context, user: AdultCustomer) -> CardResponse | None:
    return await saved_cards.get_saved_card(context, user.id)


@router.put("/me/card")
async def save_card(context: Context, user: AdultCustomer, body: CardRequest) -> CardResponse:
    return await saved_cards.save_card(context, user.id, body.card_token)


@router.delete("/me/card", status_code=HTTPStatus.NO_CONTENT)
async def remove_saved_card(context: Context, user: AdultCustomer) -> None:
    await saved_cards.remove_saved_card(context, user.id)


@router.get("/rides/{ride_id}/receipt", response_class=PdfResponse)
async def get_ride_receipt(context: Context, user: AnyUser, ride_id: UUID) -> PdfResponse:
    return build_pdf_response(await receipt_downloads.get_ride_receipt(context, user, ride_id))


@router.get("/payments/{payment_id}/receipt", response_class=PdfResponse)
async def get_payment_receipt(context: Context, user: AnyUser, payment_id: UUID) -> PdfResponse:
    receipt = await receipt_downloads.get_payment_receipt(context, user, payment_id)
    return build_pdf_response(receipt)
