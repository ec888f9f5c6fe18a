from contextlib import ExitStack

import pytest

from fault_tests.support.harness import Harness

HARNESS_KEY = pytest.StashKey[Harness]()
REPORTED_LOG_LINE_COUNT = 40


@pytest.fixture(scope="session")
def harness(pytestconfig):
    with ExitStack() as exit_stack:
        pytestconfig.stash[HARNESS_KEY] = Harness(exit_stack)
        yield pytestconfig.stash[HARNESS_KEY]


@pytest.hookimpl(wrapper=True)
def pytest_runtest_makereport(item):
    report = yield
    if report.failed and HARNESS_KEY in item.config.stash:
        for path in sorted(item.config.stash[HARNESS_KEY].cluster.log_directory.glob("*.log")):
            report.sections.append((path.name, "\n".join(path.read_text().splitlines()[-REPORTED_LOG_LINE_COUNT:])))
    return report
