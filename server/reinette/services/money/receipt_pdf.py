"""The layout of a receipt. The same rows always give the same bytes. Lengths are millimetres."""

from collections.abc import Sequence
from pathlib import Path
from unicodedata import east_asian_width

from fpdf import FPDF

from reinette.clock import to_local_time
from reinette.language import Language, LocalizedText, format_price
from reinette.models.receipts import Receipt
from reinette.schemas.receipts import ReceiptContent

FONT_DIRECTORY = Path(__file__).parents[2] / "data" / "fonts"
MARGIN = 20
HEADER_HEIGHT = 38
AMOUNT_WIDTH = 40

PRIMARY_COLOR = "#0066cc"
TINT_COLOR = "#e3f2fd"
TEXT_COLOR = "#1f2933"
SECONDARY_COLOR = "#666666"
DIVIDER_COLOR = "#e9ecef"
WHITE = "#ffffff"

RECEIPT = LocalizedText(en="Receipt", fr="Reçu")
CREDIT_NOTE = LocalizedText(en="Credit note", fr="Avoir")
NUMBER = LocalizedText(en="No. {number} · {date:%d/%m/%Y}", fr="N° {number} · {date:%d/%m/%Y}")
ISSUER = LocalizedText(en="ISSUED BY", fr="ÉMIS PAR")
CUSTOMER = LocalizedText(en="CUSTOMER", fr="CLIENT")
SERVICE = LocalizedText(en="SERVICE", fr="PRESTATION")
VAT_NUMBER = LocalizedText(en="VAT number {number}", fr="N° de TVA {number}")
NET_TOTAL = LocalizedText(en="Total excluding VAT", fr="Total HT")
VAT = LocalizedText(en="VAT at {rate}%", fr="TVA à {rate} %")
TOTAL = LocalizedText(en="Total including VAT", fr="Total TTC")
PAID_WITH = LocalizedText(en="Paid with: {method}", fr="Réglé par : {method}")
REFUNDED_TO = LocalizedText(en="Refunded to: {method}", fr="Remboursé sur : {method}")


def render_receipts(receipts: Sequence[Receipt]) -> bytes:
    """Return a PDF with one page per receipt."""
    pdf = FPDF(format="A4")
    pdf.add_font("sans", fname=FONT_DIRECTORY / "DejaVuSans.ttf")
    pdf.add_font("sans", "B", FONT_DIRECTORY / "DejaVuSans-Bold.ttf")
    # This font takes longer to load than the rest of the rendering.
    if any(has_cjk_character(str(receipt.content)) for receipt in receipts):
        pdf.add_font("cjk", fname=FONT_DIRECTORY / "DroidSansFallback.ttf")
        pdf.set_fallback_fonts(["cjk"], exact_match=False)
    # By default fpdf2 replaces "{nb}" in any text with the page count.
    pdf.alias_nb_pages("")
    pdf.set_margin(MARGIN)
    pdf.set_title(f"Reinette {receipts[0].number}")
    pdf.set_creation_date(receipts[-1].issued_at)
    for receipt in receipts:
        content = ReceiptContent.model_validate(receipt.content)
        pdf.add_page()
        draw_header(pdf, receipt, content.language)
        draw_parties(pdf, content)
        draw_amounts(pdf, receipt, content)
    return bytes(pdf.output())


def has_cjk_character(text: str) -> bool:
    return any(east_asian_width(character) in ("W", "F", "H") for character in text)


def set_text_style(pdf: FPDF, size: int, color: str = TEXT_COLOR, style: str = "") -> None:
    pdf.set_font("sans", style, size)
    pdf.set_text_color(color)


def draw_header(pdf: FPDF, receipt: Receipt, language: Language) -> None:
    pdf.set_fill_color(PRIMARY_COLOR)
    pdf.rect(0, 0, pdf.w, HEADER_HEIGHT, style="F")
    pdf.set_y(12)
    set_text_style(pdf, 22, WHITE, "B")
    pdf.cell(pdf.epw / 2, 15, "Reinette")
    set_text_style(pdf, 14, WHITE, "B")
    title = RECEIPT if receipt.total_cents > 0 else CREDIT_NOTE
    pdf.cell(0, 8, title.render(language), align="R", new_x="LEFT", new_y="NEXT")
    set_text_style(pdf, 10, WHITE)
    number = NUMBER.render(language, number=receipt.number, date=to_local_time(receipt.issued_at))
    pdf.cell(0, 6, number, align="R")
    pdf.set_y(HEADER_HEIGHT + 12)


def draw_parties(pdf: FPDF, content: ReceiptContent) -> None:
    company, language = content.company, content.language
    issuer_lines = [
        company.name,
        company.address,
        company.siret and f"SIRET {company.siret}",
        company.vat_number and VAT_NUMBER.render(language, number=company.vat_number),
    ]
    draw_section(pdf, ISSUER.render(language), issuer_lines)
    draw_section(pdf, CUSTOMER.render(language), [content.customer_name])
    draw_section(pdf, SERVICE.render(language), content.description)


def draw_section(pdf: FPDF, title: str, lines: Sequence[str]) -> None:
    set_text_style(pdf, 8, SECONDARY_COLOR)
    pdf.cell(0, 6, title, new_x="LMARGIN", new_y="NEXT")
    for index, line in enumerate(filter(None, lines)):
        set_text_style(pdf, 10, style="B" if index == 0 else "")
        pdf.multi_cell(0, 5.5, line, align="L", new_x="LMARGIN", new_y="NEXT")
    pdf.ln(7)


def draw_amounts(pdf: FPDF, receipt: Receipt, content: ReceiptContent) -> None:
    language = content.language

    def draw_row(label: str, amount_cents: int, height: int, *, is_filled: bool = False) -> None:
        pdf.cell(pdf.epw - AMOUNT_WIDTH, height, label, fill=is_filled)
        amount = format_price(amount_cents, language)
        pdf.cell(0, height, amount, align="R", fill=is_filled, new_x="LMARGIN", new_y="NEXT")

    pdf.set_draw_color(DIVIDER_COLOR)
    set_text_style(pdf, 10)
    for line in content.lines:
        draw_row(line.label, line.amount_cents, 10)
        pdf.line(MARGIN, pdf.y, pdf.w - MARGIN, pdf.y)
    pdf.ln(3)
    rate = f"{content.company.vat_rate_bp / 100:g}"
    vat_label = VAT.render(
        language, rate=rate.replace(".", ",") if language is Language.FR else rate
    )
    set_text_style(pdf, 10, SECONDARY_COLOR)
    draw_row(NET_TOTAL.render(language), receipt.total_cents - receipt.vat_cents, 7)
    draw_row(vat_label, receipt.vat_cents, 7)
    pdf.ln(3)
    pdf.set_fill_color(TINT_COLOR)
    set_text_style(pdf, 12, PRIMARY_COLOR, "B")
    draw_row(TOTAL.render(language), receipt.total_cents, 12, is_filled=True)
    set_text_style(pdf, 9, SECONDARY_COLOR)
    method = PAID_WITH if receipt.total_cents > 0 else REFUNDED_TO
    pdf.cell(0, 14, method.render(language, method=content.payment_method))
