"""For statements that run for every batch of reports, and so are built once, at import."""

from sqlalchemy import ARRAY, Uuid, any_, bindparam

# Unlike `IN`, this gives the same SQL for any number of ids, so that PostgreSQL reuses one prepared plan.
ANY_DEVICE_ID = any_(bindparam("device_ids", type_=ARRAY(Uuid())))
