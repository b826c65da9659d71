"""A payment gateway that moves no money."""


class FakePaymentGateway:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url

    async def close(self) -> None:
        pass
