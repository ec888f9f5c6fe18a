"""The entry points of the child processes. Each passes the development gateways to production code."""
