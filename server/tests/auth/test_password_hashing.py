import hashlib
from unittest.mock import Mock

import gevent

from farpanel.services.accounts.password_hashing import hash_password, verify_password


def test_other_greenlets_run_while_a_password_is_hashed():
    other_greenlet = gevent.spawn(lambda: None)

    hash_password("any-password")

    assert other_greenlet.successful()


def test_missing_account_costs_the_same_scrypt_work_as_a_wrong_password(monkeypatch):
    password_hash = hash_password("any-password")
    scrypt = Mock(wraps=hashlib.scrypt)
    monkeypatch.setattr(hashlib, "scrypt", scrypt)

    verify_password(password_hash, "wrong-password")
    verify_password(None, "wrong-password")

    wrong_password_cost, missing_account_cost = (call.kwargs | {"salt": None} for call in scrypt.call_args_list)
    assert missing_account_cost == wrong_password_cost
