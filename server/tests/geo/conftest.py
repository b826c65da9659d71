import pytest

from reinette.data.area import build_communes
from reinette.geo.boundaries import Boundaries


@pytest.fixture(scope="session")
def boundaries():
    return Boundaries(build_communes())
