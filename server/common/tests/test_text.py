import pytest

from common.text import fold_name


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Julián Quiñones", "JULIAN  QUINONES"),
        ("Martin Ødegaard", "Martin Odegaard"),
        ("Kenan Yıldız", "Kenan Yildiz"),
        ("Son Heung-min", "Son Heung Min"),
    ],
)
def test_spellings_of_one_name_have_equal_keys(first_name, second_name):
    assert fold_name(first_name) == fold_name(second_name)


def test_different_names_in_another_script_have_different_keys():
    assert fold_name("손흥민") != fold_name("김민재")
