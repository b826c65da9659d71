import pytest

from reinette.importers.stop_names import format_stop_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("BRIANCON- ECOLE DU PARC", "École du Parc"),
        ("ST CHAFFREY - LE PONT", "Le Pont"),
        ("BRIANCON- HLM DE L' ADRET", "HLM de l'Adret"),
        ("BRIANCON- GARE SNCF- ARRÊT URBAIN", "Gare SNCF"),
        ("LA SCIERIE RN94", "La Scierie RN94"),
        ("LES PRES- ECOLE", "Les Prés – École"),
        ("Briançon", "Briançon"),
        ("Saint-Chaffrey McDonald’s", "Saint-Chaffrey McDonald’s"),
    ],
)
def test_stop_name_is_readable(name, expected):
    assert format_stop_name(name, ["Briançon", "Saint-Chaffrey"]) == expected
