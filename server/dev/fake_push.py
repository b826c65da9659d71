"""A push gateway that records its calls in memory."""


class FakePushGateway:
    pass
