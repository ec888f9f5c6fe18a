from collections import Counter
from datetime import timedelta
from itertools import accumulate, pairwise

import hypothesis
from hypothesis import strategies as st
from sqlalchemy import select

from farpanel.models import Alarm, Channel
from tests.support.clock import START_TIME
from tests.support.device_view import DeviceView
from tests.support.relay_events import build_report

# One value changes per report, as on a real module, so that many reports are steady.
VALUE_CHANGES = st.one_of(
    st.fixed_dictionaries({"temp": st.sampled_from([None, 1, 4, 7.5, 7.9, 8, 8.1, 9, 12])}),
    st.fixed_dictionaries({"ct": st.sampled_from([[None, 0], [0, 0], [0.1, 0], [0.5, 0]])}),
    st.fixed_dictionaries({"adc": st.sampled_from([[None, 0], [818, 0], [819, 0], [820, 0], [4095, 0]])}),
)
# The seconds since the previous report, its change, whether it starts a batch, and how many reports are sent again.
REPORT_PLANS = st.tuples(st.sampled_from([1, 3, 30, 60]), VALUE_CHANGES, st.booleans(), st.integers(0, 3))


def create_device_with_rules(factory, owner):
    view = DeviceView(owner, factory.create_device(owner))
    view.create_rule(deadband=0.5, holdSec=30)
    view.create_rule(condition="below", threshold=2)
    view.create_rule("adc", threshold=20)
    view.create_rule(channelId=view.create_ir_entry(), condition="on", holdSec=1)
    return view.device


def build_reports(device, plans):
    offsets_seconds = accumulate(delay_seconds for delay_seconds, *_ in plans)
    all_values = accumulate((change for _, change, *_ in plans), dict.__or__)
    return [
        build_report(device, START_TIME + timedelta(seconds=offset), **values)
        for offset, values in zip(offsets_seconds, all_values, strict=True)
    ]


def post_in_batches(webhook, device, plans):
    reports = build_reports(device, plans)
    start_indexes = [index for index, (_, _, starts_batch, _) in enumerate(plans) if starts_batch or index == 0]
    for start_index, end_index in pairwise([*start_indexes, len(plans)]):
        batch = []
        for index, (delay_seconds, _, _, duplicate_count) in enumerate(plans[start_index:end_index], start_index):
            webhook.clock.advance(seconds=delay_seconds)
            batch += [reports[index], *reports[max(0, index + 1 - duplicate_count) : index + 1]]
        assert webhook.post_events(*batch).json["acceptedCount"] == end_index - start_index


def count_alarms(context_factory, device):
    columns = (Alarm.kind, Alarm.condition, Alarm.started_at, Alarm.cleared_at, Alarm.trigger_value, Alarm.peak_value)
    statement = select(Channel.kind, *columns).join_from(Alarm, Channel).where(Alarm.device_id == device.id)
    with context_factory.open_context() as context:
        return Counter(context.session.execute(statement).all())


@hypothesis.given(plans=st.lists(REPORT_PLANS, min_size=20, max_size=40))
def test_duplicating_reports_and_splitting_batches_keeps_the_alarms(factory, owner, webhook, context_factory, plans):
    webhook.clock.now = START_TIME
    device, reference_device = (create_device_with_rules(factory, owner) for _ in range(2))

    post_in_batches(webhook, device, plans)
    webhook.post_events(*build_reports(reference_device, plans))

    assert count_alarms(context_factory, device) == count_alarms(context_factory, reference_device)
