from sqlalchemy import text


def test_abandoned_transaction_has_a_30_second_timeout(context_factory):
    with context_factory.engine.connect() as connection:
        assert connection.scalar(text("SHOW idle_in_transaction_session_timeout")) == "30s"
